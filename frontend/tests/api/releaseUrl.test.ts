import { parseReleaseApiUrl } from '@/api/releaseUrl';

test.each(['http://api.example.com', '', undefined])('a release build refuses the API address %p', (apiUrl) => {
  expect(() => parseReleaseApiUrl(apiUrl)).toThrow('KINSPOON_API_URL');
});

test('an HTTPS address loses its trailing slash', () => {
  expect(parseReleaseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});
