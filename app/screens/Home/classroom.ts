import books from '@iconify-icons/fluent-emoji-flat/books';
import boy from '@iconify-icons/fluent-emoji-flat/boy-light';
import girl from '@iconify-icons/fluent-emoji-flat/girl-light';
import pottedPlant from '@iconify-icons/fluent-emoji-flat/potted-plant';

import type { IconSource } from '@/design-system';

export const CLASSROOM_WIDTH = 360;
export const CLASSROOM_HEIGHT = 176;
/** The square on the desk, between the two children, that holds the lesson's image. */
export const DESK_IMAGE_FRAME = { x: 146, y: 88, size: 68 };

const EMOJI_SIZE = 32;

const palettes = {
  light: { wall: '#FFE3A6', panel: '#FFD582', floor: '#E9A865', frame: '#FFFFFF' },
  dark: { wall: '#4A3C66', panel: '#41345B', floor: '#6B4A36', frame: '#8B7DB0' },
};

const windowViews = {
  day: `<rect x="19" y="23" width="58" height="60" rx="4" fill="#A9DBFB"/>
    <circle cx="62" cy="38" r="10" fill="#FFC83D"/>
    <path d="M25 70a7 7 0 0 1 1-14 10 10 0 0 1 19-2 8 8 0 0 1 3 16z" fill="#fff"/>`,
  night: `<rect x="19" y="23" width="58" height="60" rx="4" fill="#1B1F4B"/>
    <path d="M66 28a11 11 0 1 0 6 17 9 9 0 0 1-6-17z" fill="#FFE7A3"/>
    <g fill="#fff"><circle cx="28" cy="34" r="1.4"/><circle cx="38" cy="44" r="1"/>
    <circle cx="30" cy="68" r="1.2"/><circle cx="64" cy="70" r="1.4"/></g>`,
};

function drawEmoji({ body }: IconSource, x: number, y: number, size: number): string {
  return `<g transform="translate(${x} ${y}) scale(${size / EMOJI_SIZE})">${body}</g>`;
}

function drawPupil(head: IconSource, centerX: number, shirtColor: string): string {
  return `<g transform="translate(${centerX} 0)">
    <path d="M-30 158c0-16 10-24 30-24s30 8 30 24z" fill="${shirtColor}"/>
    <path d="M-13 135 0 146l13-11z" fill="#fff"/>
    <path d="m0 144-5 12h10z" fill="#F0483E"/>
    ${drawEmoji(head, -36, 71, 72)}
  </g>`;
}

function drawHands(centerX: number): string {
  return `<g transform="translate(${centerX} 155)" fill="#FFD7C2">
    <ellipse cx="-22" rx="8" ry="5"/><ellipse cx="22" rx="8" ry="5"/>
  </g>`;
}

/** Returns the SVG of Home's classroom. Its window shows the time of day. */
export function drawClassroom(scheme: keyof typeof palettes, isEvening: boolean): string {
  const { wall, panel, floor, frame } = palettes[scheme];
  return `<svg viewBox="0 0 ${CLASSROOM_WIDTH} ${CLASSROOM_HEIGHT}">
    <rect width="360" height="176" fill="${wall}"/>
    <rect y="116" width="360" height="60" fill="${panel}"/>
    <rect y="162" width="360" height="14" fill="${floor}"/>
    <rect x="14" y="18" width="68" height="70" rx="8" fill="${frame}"/>
    ${windowViews[isEvening ? 'night' : 'day']}
    <path d="M48 22v62M18 53h60" stroke="${frame}" stroke-width="3.5"/>
    <rect x="98" y="12" width="164" height="82" rx="8" fill="#C98B4B"/>
    <rect x="103" y="17" width="154" height="72" rx="4" fill="#2F7D62"/>
    <text x="180" y="58" text-anchor="middle" font-family="Inter_700Bold" font-size="27" fill="#fff">Aa Bb Cc</text>
    <path d="M126 68q14-5 27 0t27 0 27 0 27 0" stroke="#FFD66B" stroke-width="2.5" stroke-linecap="round" fill="none"/>
    <circle cx="312" cy="42" r="21" fill="#FF7A66"/>
    <circle cx="312" cy="42" r="16.5" fill="#fff"/>
    <path d="M312 31v11l8 5" stroke="#2B1B00" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round" fill="none"/>
    ${drawPupil(girl, 98, '#5B9DF0')}
    ${drawPupil(boy, 262, '#5FD68C')}
    ${drawEmoji(books, 20, 120, 37)}
    ${drawEmoji(pottedPlant, 303, 112, 45)}
    <path d="M34 164h10v12H34zM316 164h10v12h-10z" fill="#96592A"/>
    <rect x="12" y="154" width="336" height="13" rx="6.5" fill="#B8733A"/>
    ${drawHands(98)}
    ${drawHands(262)}
  </svg>`;
}
