/** The start of a JPEG file, then filler. */
export function jpegBytes(size = 64, filler = 0): Buffer<ArrayBuffer> {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), Buffer.alloc(size - 4, filler)]);
}

/** The body of `POST /files`. */
export function photoForm(id: string, bytes = jpegBytes()): FormData {
  const form = new FormData();
  form.append('id', id);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
