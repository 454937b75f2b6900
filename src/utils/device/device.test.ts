import ImagePicker from 'react-native-image-crop-picker';
import { directionsUrl } from './directions';
import { countryOf } from './locale';
import { pickImage } from './pickImage';

test.each([
  ['hr-HR', 'HR'],
  ['hr-BA', 'BA'],
  ['en-SI', 'SI'],
  ['sr-Latn-ME', 'ME'],
  ['sr', 'RS'],
  ['de-DE', 'HR'],
])('the locale %s suggests %s', (locale, country) => {
  expect(countryOf(locale)).toBe(country);
});

test("directions use coordinates only when they are the venue's", () => {
  const place = { address: 'Riva 1 & 2, Split', lat: 43.5, lng: 16.44 };
  expect(directionsUrl({ ...place, precision: 'address' })).toMatch(/=43\.5,16\.44$/);
  expect(directionsUrl({ ...place, precision: 'town' })).toMatch(/=Riva%201%20%26%202%2C%20Split$/);
});

test('a picked photo is asked for at 1600 px, and described as a file for the upload', async () => {
  ImagePicker.openPicker.mockResolvedValueOnce({ path: '/photos/a.jpg', mime: 'image/jpeg' });
  expect((await pickImage()).formPart).toMatchObject({
    uri: 'file:///photos/a.jpg',
    type: 'image/jpeg',
  });
  expect(ImagePicker.openPicker.mock.lastCall[0]).toMatchObject({
    compressImageMaxWidth: 1600,
    compressImageMaxHeight: 1600,
  });

  ImagePicker.openPicker.mockRejectedValueOnce({ code: 'E_PICKER_CANCELLED' });
  expect(await pickImage()).toBe('cancelled');
});
