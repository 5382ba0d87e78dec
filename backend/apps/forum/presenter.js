export function createForumPresenter({ profiles }) {
  const presentPost = (post) => ({ ...post, author: profiles.presentPerson(post.author) });
  return { presentPost };
}
