import {
  type Expression,
  isBlank,
  isOperation,
  isWhole,
  literal,
  type Operator,
  operation,
  type Relation,
  type Statement,
} from './expression.ts';
import { type Token, tokenise } from './tokens.ts';
import { giveUp, LIMITS } from './undecidable.ts';
import { type UnitContext, unitContextOf, unitNamed } from './units.ts';

const CLOSERS: Record<string, string> = { '(': ')', '[': ']', '{': '}' };

/**
 * Recursive descent with the precedence of a school book: a fraction bar and an unwritten product bind tighter
 * than × and ÷, so 1/3÷7/15 divides two fractions and 6a÷2a is 3. What books read in two ways is refused.
 */
class Parser {
  private readonly tokens: Token[];
  private readonly context: UnitContext;
  private position = 0;
  private nesting = 0;
  private openBars = 0;

  constructor(text: string, context: UnitContext) {
    this.tokens = tokenise(text, context.lettersAreUnits);
    this.context = context;
  }

  statement(): Statement {
    const statement: Statement = { sides: [this.sum()], relations: [] };
    while (this.peek()) {
      statement.relations.push((this.take('=≈<>≤≥≠') ?? giveUp('text left over')) as Relation);
      statement.sides.push(this.sum());
    }
    return statement;
  }

  private peek(ahead = 0): Token | undefined {
    return this.tokens[this.position + ahead];
  }

  private take(signs: string): string | undefined {
    const token = this.peek();
    if (token?.kind !== 'sign' || !signs.includes(token.text)) return undefined;
    this.position++;
    return token.text;
  }

  private sum(): Expression {
    this.take('+');
    let left = this.product();
    for (let sign = this.take('+-'); sign; sign = this.take('+-')) {
      left = operation(sign as Operator, left, this.product());
    }
    return left;
  }

  private product(): Expression {
    let left = this.signed(() => this.tightProduct());
    for (let sign = this.take('×÷:'); sign; sign = this.take('×÷:')) {
      const right = this.signed(() => this.tightProduct());
      if (sign === '÷' && isOperation(right, 'beside') && right.right.type === 'brackets') giveUp('as in 6÷2(1+2)');
      left = operation(sign as Operator, left, right);
    }
    return left;
  }

  private signed(operand: () => Expression): Expression {
    return this.take('-') ? { type: 'negative', inner: operand() } : operand();
  }

  private tightProduct(): Expression {
    let left = this.power();
    for (;;) {
      if (this.take('/')) {
        const right = this.signed(() => this.power());
        left = isWhole(left) && isWhole(right) ? literal(`${left.text}/${right.text}`) : operation('/', left, right);
      } else if (this.peek()?.kind === 'unit') {
        left = this.measure(left);
      } else if (this.startsFactor()) {
        const right = this.power();
        if (isOperation(left, '/')) giveUp('as in a/2b');
        if (isBlank(left) || isBlank(right)) giveUp('a blank for one digit');
        left = operation('beside', left, right);
      } else {
        return left;
      }
    }
  }

  private startsFactor(): boolean {
    const token = this.peek();
    if (!token) return false;
    return token.kind === 'symbol' || '([{√∛'.includes(token.text) || (token.text === '|' && this.openBars === 0);
  }

  private measure(amount: Expression): Expression {
    const unit = unitNamed(this.tokens[this.position++]!.text, this.context);
    const measure: Expression = { type: 'measure', inner: amount, unit };
    const next = this.peek(1);
    if (next?.kind !== 'unit' || this.peek()?.kind === 'sign') return measure;
    if (unitNamed(next.text, this.context).size.gte(unit.size)) giveUp('not a compound measure');
    return operation('and', measure, this.measure(this.atom()));
  }

  private power(): Expression {
    const base = this.atom();
    if (!this.take('^')) return base;
    const exponent = this.nested(() => this.signed(() => this.power()));
    return operation('^', base, exponent);
  }

  private nested(read: () => Expression): Expression {
    if (++this.nesting > LIMITS.nesting) giveUp('nested too deeply');
    const inner = read();
    this.nesting--;
    return inner;
  }

  private closedBy(closer: string): Expression {
    const inner = this.nested(() => this.sum());
    return this.take(closer) ? inner : giveUp('an open bracket');
  }

  private atom(): Expression {
    const { kind, text } = this.tokens[this.position++] ?? giveUp('cut short');
    if (kind === 'number') return literal(text.includes('/') ? text : text.replace(/[, ]/g, '').replace(/^\./, '0.'));
    if (kind === 'symbol') return { type: 'symbol', name: text };
    if (text === '√') return { type: 'root', inner: this.nested(() => this.atom()) };
    if (text === '∛') return { type: 'cube-root', inner: this.nested(() => this.signed(() => this.atom())) };
    if (text !== '|') return { type: 'brackets', inner: this.closedBy(CLOSERS[text] ?? giveUp('a stray sign')) };
    this.openBars++;
    const inner = this.closedBy('|');
    this.openBars--;
    return { type: 'absolute', inner };
  }
}

/** Reads plain text, as `plainText` gives it. */
export function parseStatement(text: string, context = unitContextOf(text)): Statement {
  return new Parser(text, context).statement();
}

export function parseExpression(text: string, context = unitContextOf(text)): Expression {
  const { sides } = parseStatement(text, context);
  return sides.length === 1 ? sides[0]! : giveUp('more than one side');
}
