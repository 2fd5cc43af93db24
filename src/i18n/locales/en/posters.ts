export default {
  preview: 'Preview',
  doNotPost: 'This client asked for these photos not to be posted.',
  line: 'Words on the picture',
  salonName: 'Salon name',
  salonNameHint: 'It goes on every picture. You can change it in Settings.',
  palettes: {
    cream: 'Cream',
    blush: 'Blush',
    sage: 'Sage',
    navy: 'Navy',
  },
  card: {
    title: 'Make a post',
    freshSet: 'A fresh set',
    layout: 'Layout',
    layouts: {
      arch: 'Arch',
      split: 'Classic',
      inset: 'Close-up',
    },
    noName: 'The client’s name appears only if you add it.',
  },
  story: {
    title: 'Openings story',
    week: 'Week',
    weeks: {
      this: 'This week',
      next: 'Next week',
    },
    headlines: {
      this: 'This week’s openings',
      next: 'Next week’s openings',
    },
    invitation: 'Message me to book',
    backdrop: 'Background',
    drawing: 'Drawn hands',
    noWork: 'Photos in your portfolio will appear here.',
    full: 'That week has no free hour left to offer.',
  },
};
