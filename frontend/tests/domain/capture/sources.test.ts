import { getSiteName } from '@/domain/capture/originals';
import { checkPhotoLimits, checkVideoLimits } from '@/domain/capture/sources';
import { isSharedLink, linkFormSchema, pasteFormSchema } from '@/domain/capture/textInput';

const MEGABYTE = 1024 * 1024;

describe('media limits', () => {
  test.each([{ fileSize: 500 * MEGABYTE, duration: 900_000 }, { duration: null }])('accepts the video %j', (video) => {
    expect(checkVideoLimits(video)).toBeNull();
  });

  test('refuses a video over 500 MB', () => {
    expect(checkVideoLimits({ fileSize: 500 * MEGABYTE + 1 })).toMatch('501 MB');
  });

  test('refuses a video over 15 minutes', () => {
    expect(checkVideoLimits({ duration: 900_001 })).toMatch('15 minutes');
  });

  test('refuses a 200-megapixel photo', () => {
    expect(checkPhotoLimits({ width: 16_320, height: 12_240 })).toMatch('64 megapixels');
  });
});

describe('text input', () => {
  test.each(['https://example.com/pie', 'Example.com/pie', 'Try this: example.com/pie!', 'пример.рф/пирог'])(
    'accepts the link %j',
    (text) => {
      expect(linkFormSchema.safeParse({ text }).success).toBe(true);
    },
  );

  test.each([' ', 'apple pie', 'Use 1.5 cups. Stir.'])('refuses %j as a link', (text) => {
    expect(linkFormSchema.safeParse({ text }).success).toBe(false);
  });

  test('refuses pasted text over the limit', () => {
    expect(pasteFormSchema.safeParse({ text: 'a'.repeat(50_001) }).success).toBe(false);
  });

  test.each([
    ['example.com/pie', true],
    ['The Best Apple Pie\nhttps://example.com/pie', true],
    ['Toast\n1 slice bread\nToast it.', false],
    ['Pie\n6 apples\n1 cup sugar\nBake.\nFrom https://example.com/pie', false],
  ])('isSharedLink(%j) returns %s', (text, expected) => {
    expect(isSharedLink(text)).toBe(expected);
  });
});

test.each([
  ['https://www.example.com/pie?a=1', 'example.com'],
  ['http://cook@example.com:8000/pie', 'example.com'],
  ['javascript:alert(1)', null],
])('getSiteName(%j) returns %j', (url, expected) => {
  expect(getSiteName(url)).toBe(expected);
});
