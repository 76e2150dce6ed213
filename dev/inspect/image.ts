import { Command } from 'commander';

import { decodePicture } from '@/core/pictures/read-picture';

import { loadPhoto } from '../stand-ins/sharp-photo';

export const imageCommand = new Command('image')
  .description('read the QR codes in pictures with the JavaScript decoders')
  .argument('<files...>')
  .action(async (files: string[]) => {
    for (const file of files) {
      const result = await loadPhoto(file)
        .then(async (photo) => ({ texts: await decodePicture(photo) }))
        .catch((error: Error) => ({ texts: [], error: error.message }));
      console.log(JSON.stringify(result));
    }
  });
