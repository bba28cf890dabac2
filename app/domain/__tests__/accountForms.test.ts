import { childSchema, signInSchema } from '../accountForms';

test.each([' Parent@Example.COM ', 'ｐａｒｅｎｔ＠example。com'])('%j is normalized', (email) => {
  expect(signInSchema.parse({ email })).toEqual({ email: 'parent@example.com' });
});

test.each([
  ['一二三四五六七八九十一二', true],
  ['一二三四五六七八九十一🐼', true],
  ['一二三四五六七八九十一二三', false],
  ['   ', false],
])('nickname %j is valid: %s', (nickname, expected) => {
  expect(childSchema.safeParse({ nickname, grade: 3, avatar: 'panda' }).success).toBe(expected);
});
