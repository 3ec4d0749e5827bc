/** The tiles of places that have no photo. They tell neighbouring rows apart and mean nothing more. */
export const TILE_TINTS = {
    violet: {light: {ink: '#5B45C2', ground: '#ECE8FB'}, dark: {ink: '#B9ABFF', ground: '#2B2450'}},
    peach: {light: {ink: '#B4501A', ground: '#FFEADB'}, dark: {ink: '#FFB68A', ground: '#40261A'}},
    teal: {light: {ink: '#147A73', ground: '#DDF3F0'}, dark: {ink: '#7FD8CE', ground: '#143534'}},
    rose: {light: {ink: '#A8366F', ground: '#FBE6F0'}, dark: {ink: '#F7A8CF', ground: '#3F1D31'}},
    sky: {light: {ink: '#2F5DB3', ground: '#E2ECFC'}, dark: {ink: '#A3C3FA', ground: '#1B2B4B'}},
    sand: {light: {ink: '#8A5A1E', ground: '#F6EDDC'}, dark: {ink: '#E6C48C', ground: '#362B1A'}},
} as const;

export type TileTint = keyof typeof TILE_TINTS;

/** The blue that every map uses for "you are here". */
export const POSITION_COLORS = {dot: '#1A73E8', halo: 'rgba(26, 115, 232, 0.2)'} as const;
