import type { NoteSummary, Subject } from '@notebook/domain';
import Atom from 'lucide-react-native/icons/atom';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Feather from 'lucide-react-native/icons/feather';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Radical from 'lucide-react-native/icons/radical';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../../i18n/index.ts';
import {
  Card,
  Column,
  type Glyph,
  Icon,
  layout,
  Row,
  radius,
  space,
  Tag,
  Text,
  Touchable,
  themedStyles,
} from '../../ui/index.ts';
import { useStrings } from './strings.ts';

const ICONS: Record<Subject, Glyph> = {
  math: Radical,
  chinese: Feather,
  english: CaseSensitive,
  physics: Atom,
  chemistry: FlaskConical,
  biology: Leaf,
  history: Landmark,
  geography: Globe,
  politics: Scale,
  other: Lightbulb,
};

interface NoteRowProps {
  note: NoteSummary;
  locked: boolean;
  onPress(): void;
}

export function NoteRow({ note, locked, onPress }: NoteRowProps): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Card style={[layout.row, styles.card]}>
        <View style={[layout.centre, styles.cover]}>
          <Icon glyph={ICONS[note.subject]} tone="accent" />
        </View>
        <Column gap="xs" grow>
          <Text strong>{note.title}</Text>
          <Row wrap>
            <Text variant="small" tone="muted">
              {common(`subject.${note.subject}`)}
            </Text>
            {note.premium && <Tag tone="notice" label={t('premium')} icon={locked ? Lock : undefined} />}
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { marginBottom: space.sm },
  card: { padding: space.md },
  // A small exercise book, spine on the left.
  cover: {
    backgroundColor: colors.accentSoft,
    borderBottomRightRadius: radius.sm,
    borderLeftColor: colors.accent,
    borderLeftWidth: space.xs,
    borderTopRightRadius: radius.sm,
    height: space.huge + space.sm,
    width: space.huge - space.xs,
  },
}));
