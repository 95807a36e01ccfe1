const SEGMENT_OFFSETS = [0, 14, 28, 42, 56, 70];

/** The geometry of the logo, which draws `segmentPath` once for each of `segments`. */
export const brandMark = {
  viewBox: '-2 0 104 104',
  segmentPath: 'M0 0C16 0 34 12 40 34C22 34 4 22 0 0Z',
  segments: SEGMENT_OFFSETS.map((y, index) => {
    const isLeft = index % 2 === 0;
    return { isLeft, transform: isLeft ? `translate(18 ${y})` : `translate(82 ${y}) scale(-1 1)` };
  }),
};
