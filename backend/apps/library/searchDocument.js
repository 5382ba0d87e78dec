/** What the search index holds of a row of `resources`, apart from its file's contents. */
export function searchDocumentOf({ title, tags, description, textbook, levels, skills, ...rest }) {
  const { type, language, proficiency, textbookKey, unitKey, ownerId } = rest;
  return {
    title,
    // Teachers type these into the search box as readily as they choose them as filters.
    tags: [...tags, textbook, proficiency].filter(Boolean),
    description,
    facets: {
      type,
      language,
      level: levels,
      proficiency,
      skill: skills,
      textbookKey,
      unitKey,
      ownerId,
    },
  };
}
