import { createNoise2D } from 'simplex-noise';
import { createRandom } from '../../test/simulator/random.mjs';

const WIDTH = 1200;
const HEIGHT = 800;
const RIDGE_STEP_PIXELS = 4;

// Sky from top to horizon, ridges from far to near, then the meadow.
const PALETTES = [
  {
    sky: ['#2F74C8', '#CFE6F7'],
    ridges: ['#A9C2DB', '#7F9FBE', '#527A8C', '#35604F'],
    meadow: '#6FA043',
  },
  {
    sky: ['#4B4E93', '#FBC98B'],
    ridges: ['#D3A0A0', '#9B7897', '#625679', '#363D52'],
    meadow: '#56683A',
  },
  {
    sky: ['#5B9BD5', '#F1F0DF'],
    ridges: ['#C2CDCB', '#96ADA6', '#668C72', '#3F6B41'],
    meadow: '#93B04B',
  },
];

function fillGradient(context, [topColor, bottomColor], top, bottom) {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  gradient.addColorStop(0, topColor);
  gradient.addColorStop(1, bottomColor);
  context.fillStyle = gradient;
  context.fill();
}

function drawRidge(context, sampleNoise, { baseY, amplitude, roughness, colors }) {
  context.beginPath();
  context.moveTo(0, HEIGHT);
  for (let x = 0; x <= WIDTH; x += RIDGE_STEP_PIXELS) {
    let offset = 0;
    for (let octave = 0; octave < 6; octave += 1) {
      offset += sampleNoise((x / 800) * 2 ** octave, baseY + octave) * roughness ** octave;
    }
    context.lineTo(x, baseY + offset * amplitude);
  }
  context.lineTo(WIDTH, HEIGHT);
  fillGradient(context, colors, baseY - amplitude, baseY + 320);
}

function drawParaglider(context, x, y, color) {
  context.setTransform(1, -0.18, 0.18, 1, x, y);
  context.strokeStyle = '#20202866';
  context.stroke(new Path2D('M-80 8L0 110L80 8M-32 -14L0 110L32 -14'));
  context.fillStyle = color;
  context.fill(new Path2D('M-84 10C-70 -52 70 -52 84 10C50 -22 -50 -22 -84 10Z'));
  context.fillStyle = '#202028';
  context.fill(new Path2D('M-5 104h9l2 12l14 4l-2 6l-21 -2Z'));
  context.resetTransform();
}

function drawWindsock(context, x, y) {
  context.setTransform(1, 0, 0, 1, x, y);
  context.fillStyle = '#E8E8E4';
  context.fillRect(-3, -210, 6, 210);
  context.transform(1, 0.2, 0, 1, 3, -188);
  for (let index = 0; index < 5; index += 1) {
    const radius = 20 - index * 2.5;
    context.fillStyle = index % 2 === 0 ? '#E8452C' : '#FAFAF6';
    context.fill(new Path2D(`M${index * 26} ${-radius}l26 2.5v${2 * radius - 5}l-26 2.5Z`));
  }
  context.resetTransform();
}

/** Returns a canvas with a mountain scene. The same seed gives the same scene. */
export function drawPhoto(seed) {
  const getRandom = createRandom(seed);
  const sampleNoise = createNoise2D(getRandom);
  const { sky, ridges, meadow } = PALETTES[seed % PALETTES.length];
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d', { willReadFrequently: true });

  context.rect(0, 0, WIDTH, HEIGHT);
  fillGradient(context, sky, 0, HEIGHT / 2);
  ridges.forEach((color, index) => {
    const colors = [color, ridges[index - 1] ?? sky[1]];
    const shape = { baseY: 330 + index * 85, amplitude: 95 - index * 15, roughness: 0.48 };
    drawRidge(context, sampleNoise, { ...shape, colors });
  });
  drawRidge(context, sampleNoise, {
    baseY: 670,
    amplitude: 22,
    roughness: 0.2,
    colors: [meadow, ridges[3]],
  });
  const wingColor = `hsl(${Math.round(getRandom() * 60)} 90% 55%)`;
  drawParaglider(context, 600 + getRandom() * 220, 130 + getRandom() * 90, wingColor);
  drawWindsock(context, 280 + getRandom() * 160, 740);
  return canvas;
}
