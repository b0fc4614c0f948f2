import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createElement, Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';
import { FamilyContext } from '../../data/contexts.ts';
import { Stage } from './Stage.tsx';

const BOX = { left: -10, top: -10, width: 20, height: 20 };

/** The pebble drops by 100 on each of the page's two lines. */
function pageWith(pebble) {
  const drop = { channel: 'y', by: 200, from: 0, to: 2, curve: 'steady' };
  const pieces = [
    { image: `pot for ${pebble}`, box: BOX, motion: {} },
    { image: pebble, box: BOX, motion: { moves: [drop] } },
  ];
  return { lineCount: 2, shot: {}, subject: {}, layers: [{ depth: 0, pieces }] };
}

function telling(playId, from, to, pageIndex = 0) {
  return { playId, pageIndex, told: { from, to }, acted: { from, to }, durationMs: 4000 };
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const imagesOf = (source) =>
  screen.UNSAFE_queryAllByType(Image).filter(({ props }) => props.source === source);

/** To the nearest ten, since frames do not fall on round times. */
function depthsOf(source) {
  return imagesOf(source).map(
    (image) => Math.round(getAnimatedStyle(image).transform[1].translateY / 10) * 10,
  );
}

function opacitiesOfShowings() {
  const showings = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.needsOffscreenAlphaCompositing,
  );
  return showings.map((showing) => getAnimatedStyle(showing).opacity);
}

function decode(...sources) {
  for (const image of sources.flatMap(imagesOf)) fireEvent(image, 'load');
}

async function openStage(changes = {}) {
  const client = new QueryClient();
  const family = { media: { onPhone: () => null, load: async (path) => path } };
  const onRender = jest.fn();
  const wrapper = ({ children }) =>
    createElement(
      QueryClientProvider,
      { client },
      createElement(
        FamilyContext,
        { value: family },
        createElement(Profiler, { id: 'stage', onRender }, children),
      ),
    );
  const props = {
    page: pageWith('pebble'),
    still: 'still',
    telling: telling(0, 0, 0.5),
    isPlaying: true,
    speed: 1,
    reducesMotion: false,
    size: { width: 390, height: 844 },
    ...changes,
  };
  render(createElement(Stage, props), { wrapper });
  await pass(20);
  async function change(more) {
    screen.rerender(createElement(Stage, Object.assign(props, more)));
    await pass(20);
  }
  return { change, onRender };
}

// For the whole file, since Reanimated's frame loop outlives each test.
jest.useFakeTimers();

test('the action keeps step with its line', async () => {
  await openStage();
  await pass(2000);
  expect(depthsOf('pebble')).toEqual([50]);
});

test('the next line takes over where the last one ended', async () => {
  const { change } = await openStage();
  await pass(4700);
  await change({ telling: telling(1, 0.5, 1) });
  await pass(2000);
  expect(depthsOf('pebble')).toEqual([150]);
});

test('a faster voice hurries the rest of the line', async () => {
  const { change } = await openStage();
  await pass(800);
  await change({ speed: 1.5 });
  await pass(1600);
  expect(depthsOf('pebble')).toEqual([80]);
});

test('a pause freezes the film, which then goes on from there', async () => {
  const { change } = await openStage();
  await pass(2000);
  await change({ isPlaying: false, telling: telling(0, 0, 0.5) });
  await pass(5000);
  await change({ isPlaying: true });
  await pass(400);
  expect(depthsOf('pebble')).toEqual([60]);
});

test('React renders nothing while a line plays', async () => {
  const { onRender } = await openStage();
  onRender.mockClear();
  await pass(3000);
  expect(onRender).not.toHaveBeenCalled();
});

test('a page comes into sight only when all its images are there', async () => {
  await openStage();
  decode('pebble');
  await pass(1000);
  expect(opacitiesOfShowings()).toEqual([0]);
  decode('pot for pebble');
  await pass(1000);
  expect(opacitiesOfShowings()).toEqual([1]);
});

describe('when the page is turned', () => {
  beforeEach(async () => {
    const { change } = await openStage();
    decode('pebble', 'pot for pebble');
    await pass(1000);
    await change({ page: pageWith('plum'), telling: telling(1, 0, 0.5, 1) });
  });

  test('the old page stays until the new one has covered it', async () => {
    expect(opacitiesOfShowings()).toEqual([1, 0]);
    decode('plum', 'pot for plum');
    await pass(1000);
    expect(imagesOf('pebble')).toEqual([]);
  });

  test('the still picture shows if the new images do not come', async () => {
    await pass(3000);
    expect(opacitiesOfShowings()).toEqual([0, 0]);
  });
});

describe('with reduced motion', () => {
  test('a line shows only how it ends', async () => {
    await openStage({ reducesMotion: true });
    await pass(1000);
    expect(depthsOf('pebble')).toEqual([100]);
  });

  test("a parent's clip of the whole page still goes from line to line", async () => {
    await openStage({ reducesMotion: true, telling: telling(0, 0, 1) });
    await pass(1500);
    expect(depthsOf('pebble')).toEqual([100]);
    await pass(1000);
    await pass(100);
    expect(depthsOf('pebble')).toEqual([200]);
  });
});
