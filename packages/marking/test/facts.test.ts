import { describe, expect, it } from 'vitest';
import { mark, solve } from '../src/index.ts';

describe('fill-in sentences', () => {
  it.each([
    ['7205是( )位数，7在( )位上。', '4, 千', true],
    ['7205是( )位数，7在( )位上。', '四, 千位', true],
    ['7205是( )位数，7在( )位上。', '四, 百', false],
    ['7205是( )位数，7在( )位上。', '四, 干', null],
    ['1张20元可以换( )张5元，也可以换( )张2元。', '4, 10', true],
    ['1张20元可以换( )张5元，也可以换( )张2元。', '4, 5', false],
    ['1张20元可以换( )张5元，也可以换( )张2元。', '4', null],
    ['17+46+54=17+(46+54)运用了( )。 A.加法交换律 B.加法结合律', 'A', false],
    ['□15×4的积是四位数，□里最小填( )。 A.2 B.3 C.4', 'B', true],
  ])('marks %s answered %s', (question, answer, correct) => {
    expect(mark({ question, answer, language: 'zh' }).correct).toBe(correct);
  });

  it.each([
    '4073里面有( )个千和( )个十。',
    '3435中的3在( )位上。',
    '1张10元可以换( )张5元或( )张3元。',
    '时针走一圈是( )分。',
    '25×13×4=13×(25×4)运用了( )。',
    '一个长方形，长5米，宽3分米，周长是( )米。',
    '小明有1张50元，可以换( )张10元。',
  ])('leaves %s, which it does not wholly understand', (question) => {
    expect(solve(question, 'zh')).toBeNull();
  });
});
