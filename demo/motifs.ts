// Patterns for the sample posters, as SVG for a 1200 × 1500 sheet.

export type Inks = readonly [string, string, string];
type Motif = (inks: Inks, random: () => number) => string;

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const grid = (
  columns: number,
  rows: number,
  draw: (column: number, row: number) => string,
): string => times(columns * rows, (index) => draw(index % columns, Math.floor(index / columns)));

const rings: Motif = (inks, random) => {
  const x = 350 + random() * 500;
  return times(13, (n) => `<circle cx="${x}" cy="480" r="${910 - n * 70}" fill="${inks[n % 3]}"/>`);
};

const sunset: Motif = ([sky, sun, sea]) =>
  `<rect width="1200" height="1000" fill="${sky}"/><circle cx="600" cy="600" r="370" fill="${sun}"/>` +
  times(9, (n) => `<rect y="${560 + n * 50}" width="1200" height="${8 + n * 5}" fill="${sea}"/>`);

const waves: Motif = (inks, random) =>
  times(12, (n) => {
    const swell = 70 + random() * 110;
    return `<path d="M-100 ${n * 95 - 120}q175 ${-swell} 350 0t350 0t350 0t350 0V1500H-100z" fill="${inks[n % 3]}"/>`;
  });

const tiles: Motif = (inks, random) =>
  grid(5, 5, (column, row) => {
    const ink = Math.floor(random() * 3);
    const turn = Math.floor(random() * 4) * 90;
    return `<g transform="translate(${column * 240} ${row * 240})"><rect width="240" height="240" fill="${inks[ink]}"/>
      <path transform="rotate(${turn} 120 120)" d="M0 0h240A240 240 0 0 1 0 240z" fill="${inks[(ink + 1) % 3]}"/></g>`;
  });

const equalizer: Motif = (inks, random) =>
  times(13, (n) => {
    const height = 220 + random() * 560;
    return `<rect x="${28 + n * 90}" y="${540 - height / 2}" width="64" height="${height}" rx="32" fill="${inks[n % 3]}"/>`;
  });

const rays: Motif = ([first, second, core]) =>
  times(
    24,
    (n) =>
      `<path transform="rotate(${n * 15} 600 540)" d="M600 540l-160 -1200h320z" fill="${n % 2 ? first : second}"/>`,
  ) + `<circle cx="600" cy="540" r="210" fill="${core}"/>`;

const halftone: Motif = (inks, random) => {
  const [x, y] = [3 + random() * 9, 4 + random() * 4];
  return grid(16, 14, (column, row) => {
    const distance = Math.hypot(column - x, row - y);
    return `<circle cx="${column * 80}" cy="${row * 80}" r="${Math.max(5, 46 - distance * 4.5)}" fill="${inks[Math.floor(distance / 3) % 3]}"/>`;
  });
};

const arches: Motif = (inks) =>
  grid(3, 5, (column, depth) => {
    const inset = depth * 38;
    return `<rect x="${column * 400 + 10 + inset}" y="${(column === 1 ? 190 : 340) + inset}" width="${380 - inset * 2}" height="1200" rx="${190 - inset}" fill="${inks[(column + depth) % 3]}"/>`;
  });

export const motifs: Motif[] = [rings, sunset, equalizer, tiles, waves, halftone, rays, arches];
