import { TONES } from './CutOut.tsx';
import { BEDTIME, BEDTIME_VEIL, DAY, NIGHT } from './theme.ts';

const INKS = ['ink', 'softInk', 'secondInk', 'right', 'wrong'];
const TEXT_ON_GROUND = [
  ...['ground', 'card', 'glow'].flatMap((ground) => INKS.map((ink) => [ink, ground])),
  ...['sky', 'skyCard'].flatMap((ground) => ['onSky', 'lamp'].map((ink) => [ink, ground])),
  ...Object.values(TONES).map(({ ink, face }) => [ink, face]),
];

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** WCAG's relative luminance, of a colour seen through the bedtime veil. */
function luminanceOf(hex, veilOpacity) {
  const veil = channelsOf(BEDTIME_VEIL.backgroundColor);
  const [red, green, blue] = channelsOf(hex)
    .map((channel, index) => channel + (veil[index] - channel) * veilOpacity)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ['day', DAY, 0],
  ['night', NIGHT, 0],
  ['bedtime', BEDTIME, BEDTIME_VEIL.opacity],
])('every text in the %s colours has a contrast of 4.5', (_name, colors, veilOpacity) => {
  const tooFaint = TEXT_ON_GROUND.filter((pair) => {
    const [one, other] = pair.map((name) => luminanceOf(colors[name], veilOpacity) + 0.05);
    return Math.max(one / other, other / one) < 4.5;
  });

  expect(tooFaint).toEqual([]);
});
