export default {
  own_resource: [403, 'Nobody rates their own resource.'],
  wrong_scale: [400, 'That proficiency is not on the scale of this language.'],
  collection_full: [409, 'A collection holds 100 resources at most.'],
};
