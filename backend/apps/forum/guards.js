import { found, Refusal } from '../../platform/refusal.js';

export function openThread(thread) {
  if (found(thread).deleted) throw new Refusal('thread_deleted');
  return thread;
}

export function othersPost(member, post) {
  if (found(post).authorId === member.id) throw new Refusal('own_post');
  return post;
}
