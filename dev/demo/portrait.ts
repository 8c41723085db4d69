import sharp from 'sharp';

export interface Looks {
  skin: string;
  hair: string;
  shirt: string;
  longHair: boolean;
}

/** A drawn check-in photo, in base64. Each `pose` stands a little differently, so none counts as repeated. */
export async function drawPortrait({ skin, hair, shirt, longHair }: Looks, pose: number): Promise<string> {
  const stance = `translate(${(pose % 17) - 8} ${pose % 13}) rotate(${(pose % 7) - 3} 120 300)`;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="240" height="320">
      <rect width="240" height="320" fill="#E6DCCB"/>
      <path d="M0 70h240M0 150h240" stroke="#B99B72" stroke-width="8"/>
      <path d="M8 66a22 17 0 0 1 44 0zM190 66a22 17 0 0 1 44 0zM2 146a20 15 0 0 1 40 0z" fill="#C2853F"/>
      <g transform="${stance}">
        <rect x="60" y="66" width="120" height="${longHair ? 170 : 96}" rx="56" fill="${hair}"/>
        <ellipse cx="120" cy="330" rx="112" ry="104" fill="${shirt}"/>
        <rect x="101" y="185" width="38" height="62" rx="19" fill="${skin}"/>
        <ellipse cx="120" cy="146" rx="51" ry="62" fill="${skin}"/>
        <path d="M66 130q2-60 54-58t54 58q-34-10-52-30q-22 24-56 30" fill="${hair}"/>
        <path d="M100 145v3M140 145v3" stroke="#241A14" stroke-width="9" stroke-linecap="round"/>
        <path d="M103 176q17 ${10 + (pose % 5)} 34 0" fill="none" stroke="#5E2A22" stroke-width="4" stroke-linecap="round"/>
      </g>
    </svg>`;
  return (await sharp(Buffer.from(svg)).jpeg().toBuffer()).toString('base64');
}
