import sharp from 'sharp';

export const photo = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

export async function upload(person) {
  const form = new FormData();
  form.append('file', new Blob([photo], { type: 'image/jpeg' }), 'bike.jpg');
  return (await person.post('/uploads', form)).url;
}

export async function sell(seller, fields = {}) {
  return seller.post('/listings', {
    title: 'City bike',
    priceMinor: 8500,
    photoUrls: [await upload(seller)],
    ...fields,
  });
}
