export default {
  own_post: [403, 'Nobody upvotes their own post.'],
  thread_deleted: [409, 'The author deleted this thread.'],
};
