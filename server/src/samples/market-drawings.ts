/** A wall and a floor for a thing to stand on. Things keep to the middle, which a square tile shows. */
function room(wall: string, floor: string, thing: string): string {
  return `<rect width="120" height="80" fill="${wall}"/><rect y="62" width="120" height="18" fill="${floor}"/>
    <ellipse cx="60" cy="69" rx="34" ry="3" opacity=".12"/>${thing}`;
}

const wheel = (x: number): string =>
  `<circle cx="${x}" cy="55" r="13" stroke="#2d3142" stroke-width="2.4"/>
  <path d="M${x - 12} 55h24M${x} 43v24M${x - 8.5} 46.5l17 17M${x + 8.5} 46.5l-17 17" stroke="#9aa0b0" stroke-width=".4"/>`;

const BICYCLE = `<g fill="none" stroke-linecap="round" stroke-linejoin="round">${wheel(40)}${wheel(81)}
  <path d="M40 55l11-18h24L58 55zM49 32l9 23M72 28l9 27" stroke="#12857f" stroke-width="2.2"/>
  <path d="M45 31h9M72 28l-2-3h-6" stroke="#6b4226" stroke-width="2.6"/><circle cx="58" cy="55" r="3" stroke="#2d3142"/></g>`;

const ARMCHAIR = `<path d="M44 59l-3 10M76 59l3 10" stroke="#6b4226" stroke-width="2.6" stroke-linecap="round"/>
  <rect x="41" y="18" width="38" height="36" rx="8" fill="#d9a231"/><g fill="#b07d1c"><circle cx="52" cy="30" r="1"/><circle cx="60" cy="30" r="1"/><circle cx="68" cy="30" r="1"/></g>
  <rect x="40" y="52" width="40" height="9" rx="2" fill="#bf8a22"/><rect x="42" y="45" width="36" height="9" rx="3" fill="#ecbb52"/>
  <g fill="#c99227"><rect x="34" y="37" width="10" height="24" rx="5"/><rect x="76" y="37" width="10" height="24" rx="5"/></g>`;

const leaf = (angle: number): string =>
  `<g transform="rotate(${angle} 60 52)"><path d="M60 36q-13-10 0-25q13 15 0 25" fill="${angle % 2 ? '#2f7d4f' : '#49a068'}"/>
  <path d="M60 52V17" stroke="#25603d" stroke-width=".8"/></g>`;

const PLANT = `${[-58, 58, -29, 29, 0].map(leaf).join('')}
  <path d="M50 53h20l-3 16H53z" fill="#c8693f"/><rect x="48" y="50" width="24" height="5" rx="1" fill="#da7d52"/>`;

const book = (fill: string, at: number): string => {
  const [x, y] = [36 + ((at * 5) % 8), 61 - at * 8];
  return `<rect x="${x}" y="${y}" width="42" height="8" rx="1.5" fill="${fill}"/><rect x="${x + 6}" y="${y + 1.6}" width="36" height="4.8" fill="#fffaf0"/>`;
};

const BOOKS = ['#3d5a9e', '#d9534f', '#f0b442', '#3f9d7a', '#8a5cc2', '#ee8b60'].map(book).join('');

const LAMP = `<path d="M69 35L58 68h38L84 28z" fill="#fff3b8" opacity=".55"/>
  <path d="M46 66l-7-25 29-21" fill="none" stroke="#2d3142" stroke-width="2.2" stroke-linejoin="round"/><circle cx="39" cy="41" r="2.4" fill="#c9a24b"/>
  <path d="M66 37q-6-16 4-20t17 10z" fill="#d9534f"/><rect x="35" y="65" width="22" height="4" rx="2" fill="#2d3142"/>`;

const ROCKING_HORSE = `<g fill="none" stroke-linecap="round"><path d="M50 46l-6 19M70 46l6 19" stroke="#c98f56" stroke-width="4"/>
  <path d="M32 59q28 18 56 0" stroke="#c8453f" stroke-width="3.4"/><path d="M46 39q-9 0-9 11M66 34l4-15" stroke="#6b4226" stroke-width="4"/></g>
  <rect x="44" y="35" width="32" height="14" rx="7" fill="#dba56c"/><path d="M66 38l5-19 2-4 2 4 11 8-3 5-7-3v13z" fill="#dba56c"/>
  <path d="M53 35h11v4a5.5 5.5 0 0 1-11 0z" fill="#c8453f"/><circle cx="76.5" cy="23.5" r="1" fill="#2d3142"/>`;

export const drawings = {
  bicycle: room('#e3eef2', '#b9c4c9', BICYCLE),
  bicycleOutside: room('#cfe6f5', '#7dba7a', `<circle cx="96" cy="14" r="7" fill="#ffe9a8"/>${BICYCLE}`),
  armchair: room('#dfe5dc', '#c99f78', ARMCHAIR),
  plant: room('#f8e6dc', '#dcc0a4', PLANT),
  books: room('#e9e4f6', '#c99f78', BOOKS),
  lamp: room('#cdd6e6', '#a9825f', LAMP),
  rockingHorse: room('#fdf2d5', '#a9c9d6', ROCKING_HORSE),
};
