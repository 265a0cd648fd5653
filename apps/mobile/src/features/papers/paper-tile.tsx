import type { Paper } from '@notebook/domain';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { TurnedImage } from '../../pictures/index.ts';
import { Card, Column, layout, Row, space, Tag, Text, Touchable, themedStyles } from '../../ui/index.ts';
import { useFormatInstant } from '../captures/use-format-instant.ts';
import { useStrings } from './strings.ts';

export function PaperTile({ paper: { id, title, subject, pages, createdAt } }: { paper: Paper }): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  const navigator = useNavigator();
  const formatInstant = useFormatInstant();
  const [cover] = pages;
  const waiting = pages.filter(({ restoredPageKey }) => !restoredPageKey).length;
  return (
    <Touchable onPress={() => navigator.navigate('Paper', { paperId: id })} style={styles.tile}>
      <Card flush style={styles.card}>
        <View style={styles.desk}>
          {cover && (
            <TurnedImage
              mediaKey={cover.thumbnailKey}
              size={cover.size}
              rotation={cover.rotation}
              label={t('page', { number: 1 })}
              margin={space.sm}
              style={layout.grow}
            />
          )}
        </View>
        <Column grow gap="xs" style={styles.words}>
          <Text strong numberOfLines={2}>
            {title || t('untitled')}
          </Text>
          <Text variant="small" tone="muted">
            {`${t('pageCount', { count: pages.length })} · ${formatInstant(createdAt)}`}
          </Text>
          <Row wrap gap="xs" style={styles.tags}>
            <Tag tone="accent" label={common(`subject.${subject}`)} />
            {waiting > 0 && <Tag tone="notice" icon={Clock} label={t('waitingCount', { count: waiting })} />}
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { marginBottom: space.md, marginHorizontal: space.lg },
  card: { flexDirection: 'row', minHeight: 128 },
  desk: { backgroundColor: colors.sunken, width: 100 },
  words: { justifyContent: 'center', padding: space.lg },
  tags: { paddingTop: space.xs },
}));
