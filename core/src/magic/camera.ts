// Worklets, as in motion.ts.
import type { Box, FilmPage } from '../schemas/magic.ts';
import { placingAt, sine, within, type Moment } from './motion.ts';

export interface Size {
  width: number;
  height: number;
}

export const STAGE: Size = { width: 1200, height: 900 };

/** How much of a zoom is kept in a frame that already shows less than the shot. */
const CRAMPED_ZOOM_SHARE = 0.15;
const LEAN_IN = 0.06;
/** The camera floats by this share of its view, so that the layers never stand still. */
const FLOAT = 0.015;
const FLOAT_SECONDS = { across: 11, down: 17 };

/** Moves a centre as little as it takes for the shorter of two spans to lie within the longer. */
function nest(centre: number, length: number, otherCentre: number, otherLength: number): number {
  'worklet';
  const slack = Math.abs(otherLength - length) / 2;
  return within(centre, otherCentre - slack, otherCentre + slack);
}

interface Axis {
  stage: number;
  view: number;
  shotCentre: number;
  subjectCentre: number;
}

function centreOn(
  { stage, view, shotCentre, subjectCentre }: Axis,
  zoom: number,
  room: number,
): number {
  'worklet';
  const shot = nest(shotCentre, stage / zoom, stage / 2, stage);
  const onSubject = nest(shot, view, subjectCentre, Math.min(room, view));
  const inShot = view < stage / zoom ? nest(onSubject, view, shot, stage / zoom) : shot;
  return nest(inShot, view, stage / 2, stage);
}

/** Shows the whole shot where the stage reaches far enough to fill the frame around it. */
function scaleFor(frame: Size, zoom: number): number {
  'worklet';
  const across = frame.width / STAGE.width;
  const down = frame.height / STAGE.height;
  const wholeShot = Math.min(across, down) * zoom;
  const fullFrame = Math.max(across, down) * (1 + (zoom - 1) * CRAMPED_ZOOM_SHARE);
  return Math.max(wholeShot, fullFrame);
}

/** A line that is told again is not acted again, so the camera leans in and back instead. */
function leanAt({ acted, told }: Moment): number {
  'worklet';
  return told < acted ? 1 + LEAN_IN * sine(told / 2) ** 2 : 1;
}

/** The part of the stage that fills the frame. Where the shot does not fit, it follows who acts. */
export function viewAt(page: Pick<FilmPage, 'shot' | 'subject'>, moment: Moment, frame: Size): Box {
  'worklet';
  const shot = placingAt(page.shot, moment);
  const subject = placingAt(page.subject, moment);
  const scale = scaleFor(frame, shot.size) * leanAt(moment);
  const width = frame.width / scale;
  const height = frame.height / scale;
  const across = { stage: STAGE.width, view: width, shotCentre: shot.x, subjectCentre: subject.x };
  const down = { stage: STAGE.height, view: height, shotCentre: shot.y, subjectCentre: subject.y };
  const left = centreOn(across, shot.size, subject.size) - width / 2;
  const top = centreOn(down, shot.size, subject.size) - height / 2;
  return {
    left: left + width * FLOAT * (1 + sine(moment.seconds / FLOAT_SECONDS.across)),
    top: top + height * FLOAT * (1 + sine(moment.seconds / FLOAT_SECONDS.down)),
    width: width * (1 - 2 * FLOAT),
    height: height * (1 - 2 * FLOAT),
  };
}

/**
 * How far a layer slides sideways. One in front of the cast slides against the camera, and is
 * widened about the middle of the stage so that its edge stays out of sight.
 */
export function parallaxOf(depth: number, view: Box): { x: number; across: number } {
  'worklet';
  const offCentre = view.left + (view.width - STAGE.width) / 2;
  return { x: offCentre * depth, across: 1 + Math.max(-depth, 0) };
}
