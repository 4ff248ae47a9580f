declare module "webvtt-parser" {
  type Cue = {
    startTime: number;
    endTime: number;
    tree: { children: { type: string; value?: string }[] };
  };

  export class WebVTTParser {
    constructor(entities: Record<string, string>);
    parse(input: string): { cues: Cue[]; errors: unknown[] };
  }
}
