function statusOf({ ready, hidden }) {
  if (!ready) return 'uploading';
  return hidden ? 'hidden' : 'ready';
}

export function createLibraryPresenter({ files, profiles, previews }) {
  const presentCard = (resource) => ({
    ...resource,
    fileKey: resource.id,
    status: statusOf(resource),
    thumbnailUrl: previews.thumbnailUrl(resource),
    owner: profiles.presentPerson(resource.owner),
  });

  // Whoever was shown a hidden resource is its owner or a moderator.
  const presentResource = (resource) => ({
    ...presentCard(resource),
    downloadUrl: resource.ready ? files.linkTo(resource.id, { evenHidden: resource.hidden }) : null,
  });

  const presentComment = (comment) => ({
    ...comment,
    author: profiles.presentPerson(comment.author),
  });

  const presentCollection = (collection) => ({
    ...collection,
    owner: profiles.presentPerson(collection.owner),
  });

  return { presentCard, presentResource, presentComment, presentCollection };
}
