import { z } from 'zod';
import { slugSchema } from './common.ts';

// Places are in the units of the stage or of a drawing, and turns in degrees clockwise. `from` and
// `to` count a page's lines: 1.5 is halfway through its second line.

/** `across` is -1 for a mirror image, and `stretch` scales the height alone. */
const channelSchema = z.enum(['x', 'y', 'turn', 'size', 'across', 'stretch', 'opacity']);
export type Channel = z.infer<typeof channelSchema>;

/** A change in step with the story. Moves add up, so they may overlap. */
const moveSchema = z.object({
  channel: channelSchema,
  by: z.number(),
  from: z.number(),
  to: z.number(),
  curve: z.enum(['smooth', 'steady', 'falling', 'arc']),
});
export type Move = z.infer<typeof moveSchema>;

/** A to and fro in step with the clock, so that wings beat alike in a long line and a short one. */
const swingSchema = z.object({
  channel: channelSchema,
  by: z.number(),
  wave: z.enum(['sine', 'bounce', 'loop', 'blink', 'chatter']),
  /** In seconds. */
  period: z.number(),
  /** A share of the period. */
  phase: z.number().optional(),
  /** Without it, the swing never stops. A gesture is made again when its line is told again. */
  during: z.object({ from: z.number(), to: z.number(), isGesture: z.boolean() }).optional(),
});
export type Swing = z.infer<typeof swingSchema>;

const motionSchema = z
  .object({
    pivot: z.tuple([z.number(), z.number()]),
    start: z.partialRecord(channelSchema, z.number()),
    moves: z.array(moveSchema),
    swings: z.array(swingSchema),
  })
  .partial();
export type Motion = z.infer<typeof motionSchema>;

const boxSchema = z.object({
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Box = z.infer<typeof boxSchema>;

const cutoutSchema = z.object({ motion: motionSchema, image: z.string(), box: boxSchema });
export type Cutout = z.infer<typeof cutoutSchema>;

/** One image, or pieces that move as one, back to front. */
export type Piece = Cutout | { motion: Motion; pieces: Piece[] };

const pieceSchema: z.ZodType<Piece, Piece> = z.union([
  cutoutSchema,
  z.object({ motion: motionSchema, pieces: z.array(z.lazy(() => pieceSchema)) }),
]);

const filmPageSchema = z.object({
  lineCount: z.int(),
  /** The centre of the editor's shot, with its zoom as `size`. */
  shot: motionSchema,
  /** The centre of whoever acts, with the room needed around it as `size`. */
  subject: motionSchema,
  /** Back to front. A layer goes along with the camera by its `depth`: 0 where the cast stands. */
  layers: z.array(z.object({ depth: z.number(), pieces: z.array(pieceSchema) })),
});
export type FilmPage = z.infer<typeof filmPageSchema>;

/** A story in Magic Mode. */
export const filmSchema = z.object({
  id: slugSchema,
  revision: z.string(),
  pages: z.array(filmPageSchema),
});
export type Film = z.infer<typeof filmSchema>;
