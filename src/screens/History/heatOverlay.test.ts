import {dataColors} from '../../theme';
import {createHeatOverlay} from './heatOverlay';

it('draws a level as longitude-latitude lines in the colour of its ride count', () => {
  // The example of the encoded polyline format's documentation.
  const {data} = createHeatOverlay({
    levels: [{minRideCount: 10, polylines: ['_p~iF~ps|U_ulLnnqC']}],
  });

  expect(data).toMatchObject({
    features: [
      {
        properties: {color: dataColors.orange},
        geometry: {
          coordinates: [
            [
              [-120.2, 38.5],
              [-120.95, 40.7],
            ],
          ],
        },
      },
    ],
  });
});
