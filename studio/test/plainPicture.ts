import sharp, { type Sharp } from 'sharp';

export function plainPicture(width: number, height: number, background = 'red'): Sharp {
  return sharp({ create: { width, height, channels: 4, background } }).png();
}
