const body = `
<path d="M52 150 12 170q-6 4 0 8l24 4-8 12q0 6 8 4l44-24z" fill="#3B3591"/>
<path d="M88 178v16m-9 2h18M120 178v16m-9 2h18" stroke="#F08C00" stroke-width="7" stroke-linecap="round" fill="none"/>
<path d="M104 38q-16-20-4-30 6 10 14 12 0-12 12-16-2 12 4 18 6-6 14-4-8 8-10 24z" fill="#3B3591"/>
<path d="M106 30c42 0 66 32 66 76 0 46-26 76-68 76s-66-28-66-72c0-46 26-80 68-80z" fill="#5149C2"/>
<path d="M112 122c24 0 42 10 44 30-10 19-28 30-52 30-12 0-23-2-32-7 0-32 14-53 40-53z" fill="#ECE9FF"/>
<path d="M46 106c22-2 38 12 34 34-3 16-18 24-40 22-10-16-10-42 6-56z" fill="#3B3591"/>
<path d="M40 146q14 4 26-4" stroke="#fff" stroke-width="7" stroke-linecap="round" fill="none"/>
<path d="M64 84c4-18 16-26 28-26s22 10 22 24-10 24-23 24c-11 0-19-8-27-22z" fill="#FFB224"/>
<path d="M168 84c-3-17-12-25-23-25-10 0-19 9-19 23s9 23 20 23c10 0 16-8 22-21z" fill="#FFB224"/>`;

const openEyes = `
<circle cx="94" cy="82" r="16" fill="#fff"/>
<circle cx="144" cy="82" r="15" fill="#fff"/>
<circle cx="97" cy="83" r="10" fill="#1B1840"/>
<circle cx="143" cy="83" r="9.5" fill="#1B1840"/>
<circle cx="100.5" cy="79" r="3.5" fill="#fff"/>
<circle cx="146.5" cy="79" r="3.3" fill="#fff"/>`;

const closedBeak = `
<path d="M105 102q16-14 32 0-6 14-16 19-10-5-16-19z" fill="#FF8A1F"/>`;

const faces = {
  idle: openEyes + closedBeak,
  cheer: `
<path d="M82 87q11-16 22 0M135 87q10-16 20 0" stroke="#1B1840" stroke-width="5.5" stroke-linecap="round" fill="none"/>
<path d="M109 106h24q0 24-12 24t-12-24z" fill="#E8590C"/>
<path d="M114 108h14q0 14-7 14t-7-14z" fill="#7A1E12"/>
<path d="M105 102q16-14 32 0-6 8-16 11-10-3-16-11z" fill="#FF8A1F"/>`,
  sleep: `
<path d="M82 82q11 11 22 0M135 82q10 11 20 0" stroke="#1B1840" stroke-width="5" stroke-linecap="round" fill="none"/>${closedBeak}`,
  listening: `${openEyes}${closedBeak}
<path d="M46 84C44 44 72 24 108 24s68 20 68 58" stroke="#FF7A66" stroke-width="9" fill="none"/>
<rect x="32" y="66" width="26" height="44" rx="13" fill="#FF7A66"/>
<rect x="166" y="66" width="21" height="42" rx="10.5" fill="#FF7A66"/>`,
  puzzled: `
<circle cx="94" cy="82" r="16" fill="#fff"/>
<circle cx="144" cy="82" r="15" fill="#fff"/>
<circle cx="99" cy="77" r="9" fill="#1B1840"/>
<circle cx="149" cy="77" r="8.5" fill="#1B1840"/>
<circle cx="102" cy="73" r="3" fill="#fff"/>
<circle cx="152" cy="73" r="3" fill="#fff"/>${closedBeak}
<path d="M166 20c0-16 26-16 26-1 0 10-13 9-13 20" stroke="#FFB224" stroke-width="7" stroke-linecap="round" fill="none"/>
<circle cx="179" cy="52" r="4.5" fill="#FFB224"/>`,
  offline: `${openEyes}${closedBeak}
<path d="M77 82a17 17 0 0 1 32-9zM161 82a16 16 0 0 0-31-9z" fill="#F08C00"/>
<path d="M12 44a13 13 0 0 1 2-25 18 18 0 0 1 34-3 14 14 0 0 1 4 28z" fill="#A9CDF5"/>
<path d="m16 54-3 8m19-8-3 8m19-8-3 8" stroke="#5B9DF0" stroke-width="4.5" stroke-linecap="round"/>`,
};

export type MascotPose = keyof typeof faces;

/** Returns the mascot's SVG elements, in a 200 by 200 view box. */
export function drawMascot(pose: MascotPose): string {
  return `<g>${body}${faces[pose]}</g>`.replaceAll('\n', '');
}
