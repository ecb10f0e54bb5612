/** A scene is 100 units high. `width` is in the same units. */
interface SceneFrame {
  width: number;
  timeSec: number;
}

/** Returns SVG elements. */
export type SceneLayer = (frame: SceneFrame) => string;

function repeatElement(count: number, draw: (index: number) => string) {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

/** Returns a value from 0 to 1 that depends only on `seed`. */
function getPseudoRandom(seed: number) {
  return Math.abs(Math.sin(seed * 127.1 + 1) * 43758.5) % 1;
}

export function createSky(colors: string[]): SceneLayer {
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return ({ width }) =>
    `<linearGradient id="sky" x2="0" y2="0.7">${stops.join("")}</linearGradient>
     <rect width="${width}" height="100" fill="url(#sky)"/>`;
}

export function createSun(
  color: string,
  offsetX: number,
  startY: number,
): SceneLayer {
  return ({ width, timeSec }) => {
    const center = `cx="${width / 2 + offsetX}" cy="${startY + timeSec * 0.9}"`;
    const radius = Math.min(9, width / 8);
    return `<radialGradient id="glow">
        <stop stop-color="${color}" stop-opacity="0.6"/>
        <stop offset="1" stop-color="${color}" stop-opacity="0"/>
      </radialGradient>
      <circle ${center} r="${radius * 3}" fill="url(#glow)"/>
      <circle ${center} r="${radius}" fill="${color}"/>`;
  };
}

export function createClouds(opacity: number): SceneLayer {
  return ({ width, timeSec }) =>
    repeatElement(4, (index) => {
      const x = (index * width) / 3.4 + timeSec * (1 + index * 0.4) - 4;
      const y = 10 + ((index * 13) % 24);
      return `<g fill="#fff" opacity="${opacity}" transform="translate(${x} ${y})">
          <rect width="20" height="3.6" rx="1.8"/>
          <rect x="4" y="-2.6" width="10" height="5" rx="2.5"/>
        </g>`;
    });
}

/** Nearer ridges have a higher `speed`, which gives the pan its depth. */
export function createRidge(options: {
  color: string;
  baseY: number;
  peakHeight: number;
  spacing: number;
  speed: number;
}): SceneLayer {
  const { color, baseY, peakHeight, spacing, speed } = options;
  return ({ timeSec }) => {
    const points = repeatElement(24, (index) => {
      const random = getPseudoRandom(index + baseY);
      const x = (index - 1 + random * 0.4) * spacing - timeSec * speed;
      const heightFraction = index % 2 === 0 ? 0.6 + random * 0.4 : random / 4;
      return `${x},${baseY - peakHeight * heightFraction} `;
    });
    return `<polygon points="-99,100 ${points} 999,100" fill="${color}"/>`;
  };
}

/** A hill, or water when `speed` is high. */
export function createWave(options: {
  color: string;
  baseY: number;
  amplitude: number;
  wavelength: number;
  speed: number;
}): SceneLayer {
  const { color, baseY, amplitude, wavelength, speed } = options;
  return ({ width, timeSec }) => {
    const points = repeatElement(Math.ceil(width) + 1, (x) => {
      const phase = ((x + timeSec * speed) / wavelength) * 2 * Math.PI;
      return `${x},${baseY + amplitude * Math.sin(phase + baseY)} `;
    });
    return `<polygon points="0,100 ${points} ${width},100" fill="${color}"/>`;
  };
}

export function createPines(color: string, baseY: number): SceneLayer {
  return ({ timeSec }) =>
    repeatElement(22, (index) => {
      const x = (index + getPseudoRandom(index) * 1.6) * 11 - timeSec * 4;
      const scale = 0.7 + getPseudoRandom(index + 50) * 0.7;
      return `<path d="M0,-15 L3,-8 H1.6 L4.4,-2 H2.4 L5.4,5 H-5.4 L-2.4,-2 H-4.4 L-1.6,-8 H-3 Z"
        fill="${color}" transform="translate(${x} ${baseY}) scale(${scale})"/>`;
    });
}

export const drawStars: SceneLayer = ({ width, timeSec }) =>
  repeatElement(70, (index) => {
    const opacity = 0.6 + 0.4 * Math.sin(timeSec * 4 + index);
    return `<circle cx="${getPseudoRandom(index) * width}" cy="${getPseudoRandom(index + 100) * 52}"
      r="${0.1 + getPseudoRandom(index + 200) * 0.2}" fill="#fff" opacity="${opacity}"/>`;
  });

export const drawSnowfall: SceneLayer = ({ width, timeSec }) =>
  repeatElement(110, (index) => {
    const radius = 0.25 + getPseudoRandom(index + 200) * 0.55;
    const x = getPseudoRandom(index) * width + Math.sin(timeSec + index) * 2;
    const y =
      (getPseudoRandom(index + 500) * 100 + timeSec * radius * 18) % 100;
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="#fff" opacity="0.85"/>`;
  });
