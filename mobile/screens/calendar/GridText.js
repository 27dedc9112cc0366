import AppText from '../../components/AppText';

/** The grid's hours grow by the same factor. The list view scales text fully. */
export const MAX_GRID_FONT_SCALE = 1.3;

const GridText = textProps => <AppText numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} {...textProps} />;

export default GridText;
