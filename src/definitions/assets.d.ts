declare module '*.png' {
    const image: import('react-native').ImageRequireSource;
    export default image;
}

declare module '*.ttf' {
    const font: number;
    export default font;
}
