/** The blue that every map uses for "you are here". */
export const POSITION_COLORS = {dot: '#1A73E8', halo: 'rgba(26, 115, 232, 0.2)'} as const;
