import {createThumbnailPath} from './thumbnailPath';

it('draws a northward line upwards between the margins', () => {
  const segment = [
    {lat: 47, lon: 9},
    {lat: 47.1, lon: 9},
  ];

  expect(createThumbnailPath([segment], 100, 10)).toBe('M50.0 90.0L50.0 10.0');
});

it('is empty without positions', () => {
  expect(createThumbnailPath([], 100, 10)).toBe('');
});
