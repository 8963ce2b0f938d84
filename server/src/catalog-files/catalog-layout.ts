export const CONCEPTS_FILE = 'concepts.yaml';
export const TITLES_DIRECTORY = 'titles';
export const POSTERS_DIRECTORY = 'posters';
export const TITLE_EXTENSIONS = ['.yaml', '.yml'];
export const POSTER_EXTENSIONS = ['.svg', '.jpg', '.jpeg', '.png', '.webp'];
