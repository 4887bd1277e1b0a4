import { COLORS } from '@/theme/colors';

const CANVAS_SIZE = 1024;

interface LogoOptions {
  /** The size of the mark relative to the app icon. */
  scale: number;
  hasBackground: boolean;
}

/** Draws an armchair that is measured by two dimension lines. */
export function createLogoSvg({ scale, hasBackground }: LogoOptions): string {
  const { accent, background, surfaceRaised, textPrimary } = COLORS.dark;
  const size = String(CANVAS_SIZE);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">
    <linearGradient id="backdrop" x2="0" y2="1">
      <stop stop-color="${surfaceRaised}"/><stop offset="1" stop-color="${background}"/>
    </linearGradient>
    ${hasBackground ? '<rect x="-512" y="-512" width="1024" height="1024" fill="url(#backdrop)"/>' : ''}
    <g transform="scale(${scale}) translate(-66 -58)" stroke-linecap="round">
      <g fill="${textPrimary}">
        <path d="M-186 -150a100 100 0 0 1 100 -100h172a100 100 0 0 1 100 100v52a72 72 0 0 0 -60 71v19h-252v-19a72 72 0 0 0 -60 -71z"/>
        <path d="M-250 -26a50 50 0 0 1 100 0v42h300v-42a50 50 0 0 1 100 0v112a64 64 0 0 1 -64 64h-372a64 64 0 0 1 -64 -64z"/>
      </g>
      <path d="M-160 140l-22 84M160 140l22 84" stroke="${textPrimary}" stroke-width="34"/>
      <path d="M-242 302v64m0 -32h484m0 -32v64M318 -242h64m-32 0v474m-32 0h64" fill="none" stroke="${accent}" stroke-width="20"/>
    </g>
  </svg>`;
}
