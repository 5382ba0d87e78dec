import { create as attachmentNamed } from 'content-disposition';

/** Answers with a file made for this request, which the browser saves under `fileName`. */
export function sendAttachment(response, { fileName, mimeType, content }) {
  response.set('Content-Disposition', attachmentNamed(fileName)).type(mimeType).send(content);
}
