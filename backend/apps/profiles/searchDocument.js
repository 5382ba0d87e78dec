export const PERSON_KIND = 'person';

/** The index serves every viewer alike, so it holds only what every member may match on. */
export function searchDocumentOf({ displayName, languages, visibility, ...details }) {
  const { expertise, levels, country } = visibility === 'public' ? details : {};
  return {
    title: displayName,
    tags: expertise,
    facets: { language: languages, level: levels, country },
  };
}
