import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

/** Drawn by the stylesheet, so that it is no part of the page's text. */
export default function Glyph({name}: {name: keyof typeof glyphs}) {
    return <i className="glyph" aria-hidden data-text={String.fromCodePoint(glyphs[name])} />;
}
