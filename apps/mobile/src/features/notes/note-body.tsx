// biome-ignore-all lint/suspicious/noArrayIndexKey: the parts of a note have no ids, and never move
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MathText } from '../../typeset/index.ts';
import { Card, Column, Divider, radius, space, Text, type TextProps, themedStyles, typeScale } from '../../ui/index.ts';
import { columnWidths } from './column-widths.ts';
import { NoteImage } from './note-image.tsx';
import { type Block, type Cell, parseNote, type Span } from './parse-note.ts';

type Look = Pick<TextProps, 'variant' | 'tone' | 'strong' | 'centred'>;
type BlockProps<Kind = Block['kind']> = { block: Extract<Block, { kind: Kind }>; look: Look };

const LOOKS = {
  heading: { variant: 'title' },
  subheading: { strong: true },
  paragraph: {},
  caption: { variant: 'small', tone: 'muted', centred: true },
} satisfies Record<string, Look>;

export function NoteBody({ html }: { html: string }): ReactElement {
  const blocks = useMemo(() => parseNote(html), [html]);
  return (
    <Column gap="lg">
      <Blocks blocks={blocks} look={{}} />
    </Column>
  );
}

function Blocks({ blocks, look }: { blocks: Block[]; look: Look }): ReactElement[] {
  return blocks.map((block, index) => <NoteBlock key={index} block={block} look={look} />);
}

function NoteBlock({ block, look }: BlockProps): ReactElement {
  const styles = useStyles();
  switch (block.kind) {
    case 'heading':
    case 'subheading':
      return <Words heading spans={block.spans} look={{ ...look, ...LOOKS[block.kind] }} />;
    case 'paragraph':
    case 'caption':
      return <Words spans={block.spans} look={{ ...look, ...LOOKS[block.kind] }} />;
    case 'formula':
      return <MathText centred>{`$\\displaystyle ${block.tex}$`}</MathText>;
    case 'list':
      return <List block={block} look={look} />;
    case 'quote':
      return (
        <Column gap="sm" style={styles.quote}>
          <Blocks blocks={block.blocks} look={look} />
        </Column>
      );
    case 'table':
      return <Table block={block} look={look} />;
    case 'image':
      return <NoteImage uri={block.uri} alt={block.alt} />;
    case 'rule':
      return <Divider />;
  }
}

function Words({ spans, look, heading }: { spans: Span[]; look: Look; heading?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Text {...look} role={heading ? 'heading' : undefined} style={heading && styles.heading}>
      {spans.map(({ text, marks }, index) => (
        <MathText key={index} {...look} compact={spans.length > 1} style={marks.map((mark) => styles[mark])}>
          {text}
        </MathText>
      ))}
    </Text>
  );
}

function List({ block: { start, items }, look }: BlockProps<'list'>): ReactElement {
  const styles = useStyles();
  return (
    <Column role="list" gap="sm">
      {items.map((blocks, index) => (
        <View key={index} role="listitem" style={styles.line}>
          <Text {...look} tone="accent" strong tabular style={styles.marker}>
            {start === null ? '•' : `${start + index}.`}
          </Text>
          <Column gap="xs" grow>
            <Blocks blocks={blocks} look={look} />
          </Column>
        </View>
      ))}
    </Column>
  );
}

function Table({ block }: BlockProps<'table'>): ReactElement {
  const styles = useStyles();
  const [room, setRoom] = useState(0);
  const widths = columnWidths(block, room, typeScale.small.fontSize * useWindowDimensions().fontScale);
  const widthOf = ({ column, columns }: Cell): number => widths.slice(column, column + columns).reduce((a, b) => a + b);
  return (
    <Card flush>
      <ScrollView horizontal tabIndex={0} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
        <View role="table">
          {block.rows.map((cells, y) => (
            <View key={y} role="row" style={styles.line}>
              {cells.map((cell, x) => (
                <View
                  key={x}
                  role={cell.header && y === 0 ? 'columnheader' : 'cell'}
                  style={[
                    styles.cell,
                    { width: widthOf(cell) },
                    cell.header && styles.header,
                    x > 0 && styles.ruledLeft,
                    y > 0 && !cell.continued && styles.ruledTop,
                  ]}
                >
                  <Blocks blocks={cell.blocks} look={{ variant: 'small', strong: cell.header }} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  strong: { fontWeight: '600' },
  em: { fontStyle: 'italic' },
  u: { textDecorationLine: 'underline' },
  s: { color: colors.wrong, textDecorationLine: 'line-through' },
  mark: { backgroundColor: colors.noticeSoft, color: colors.notice, fontWeight: '600' },
  heading: { marginTop: space.sm },
  quote: { backgroundColor: colors.accentSoft, borderRadius: radius.md, padding: space.lg },
  line: { flexDirection: 'row' },
  marker: { minWidth: space.xl, paddingRight: space.sm },
  cell: { borderColor: colors.line, gap: space.xs, justifyContent: 'center', padding: space.sm },
  header: { backgroundColor: colors.sunken },
  ruledLeft: { borderLeftWidth: StyleSheet.hairlineWidth },
  ruledTop: { borderTopWidth: StyleSheet.hairlineWidth },
}));
