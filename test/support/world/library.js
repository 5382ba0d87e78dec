import { makeMp4 } from '../sampleFiles.js';
import { announceUpload, sendBytes, upload } from '../uploads.js';

async function useResource(member, resource, commentName) {
  const path = `/resources/${resource}`;
  await member.put(`${path}/rating`, { stars: 4 });
  await member.put(`${path}/save`);
  await member.put(`${path}/download`);
  return (await member.post(`${path}/comments`, { text: member.say(`${commentName}.text`) })).id;
}

async function collect(member, name, fields) {
  const collection = await member.post('/collections', {
    title: member.say(`${name}.title`),
    description: member.say(`${name}.description`),
    ...fields,
  });
  return collection.id;
}

async function addUnfinishedUploads(owner) {
  const [announced, stored] = [
    await announceUpload(owner),
    await announceUpload(owner, { purpose: 'resume' }),
  ];
  await sendBytes(stored);
  return {
    announcedUpload: announced.id,
    uploadProof: new URL(announced.uploadUrl).searchParams.get('proof'),
    uploadBytes: announced.bytes,
    storedUpload: stored.id,
  };
}

export async function addLibrary({ owner, colleague, student }) {
  const resource = await owner.store('resource.file', 'resource', {
    title: owner.say('resource.title'),
    description: owner.say('resource.description'),
    tags: [owner.say('resource.tag')],
    textbook: owner.say('resource.textbook'),
    unit: owner.say('resource.unit'),
  });
  // A video needs no preview, which is the slowest thing here to make.
  const { id: otherResource } = await upload(colleague, {
    title: colleague.say('otherResource.title'),
    fileName: 'lesson.mp4',
    bytes: makeMp4(),
  });
  await student.put(`/resources/${otherResource}/rating`, { stars: 1 });

  const shared = { shared: true, resourceIds: [resource, otherResource] };
  const { downloadUrl } = await owner.get(`/resources/${resource}`);
  return {
    resource,
    otherResource,
    fileSignature: new URL(downloadUrl).search.slice(1),
    comment: await useResource(owner, otherResource, 'comment'),
    otherComment: await useResource(colleague, resource, 'otherComment'),
    collection: await collect(owner, 'collection', shared),
    otherCollection: await collect(colleague, 'otherCollection', shared),
    privateCollection: await collect(owner, 'privateCollection'),
    ...(await addUnfinishedUploads(owner)),
  };
}
