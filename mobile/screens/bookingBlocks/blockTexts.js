export const formatBlockScope = ({memberName}) => (memberName ? `With ${memberName}` : 'Whole practice');
