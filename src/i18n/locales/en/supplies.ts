export default {
  title: 'Supply guide',
  subtitle: 'What to stock for each service',
  lookFor: 'What to look for',
  items: {
    lamp: {
      name: 'LED lamp',
      use: 'Cures each coat all the way through.',
      tip: 'The wavelength your gel’s maker specifies, light on the thumb, and a low-heat mode.',
    },
    dehydrator: {
      name: 'Dehydrator and primer',
      use: 'Clears oil from the nail so that gel does not lift.',
      tip: 'Acid-free, with a slim brush that keeps it off the skin.',
    },
    baseCoat: {
      name: 'Base coat',
      use: 'Bonds colour to the nail and prevents staining.',
      tip: 'A flexible one for thin nails, and a full ingredient list for clients with allergies.',
    },
    colourGel: {
      name: 'Colour gel',
      use: 'The colour itself. Nudes, a red, white and black cover most requests.',
      tip: 'Even cover in two thin coats, with no shrinking at the tip.',
    },
    topCoat: {
      name: 'Top coat',
      use: 'Seals the set and keeps its shine.',
      tip: 'No-wipe, scratch-resistant and non-yellowing. Keep a matte one too.',
    },
    linerBrushes: {
      name: 'Liner brushes',
      use: 'Fine lines, French tips and lettering.',
      tip: 'A short and a long one that keep their point, with caps against light.',
    },
    paintingGel: {
      name: 'Painting gel',
      use: 'Drawings that stay where you put them.',
      tip: 'Thick and opaque in one stroke, and cures without wrinkling.',
    },
    chrome: {
      name: 'Chrome powder and foil',
      use: 'Mirror, pearl and metallic finishes in minutes.',
      tip: 'Cosmetic grade and finely milled. Try it on your own top coat first.',
    },
    stones: {
      name: 'Stones and charms',
      use: 'Accents that you can price by the piece.',
      tip: 'Flat-backed glass in mixed sizes, and nickel-free metal.',
    },
    gemGel: {
      name: 'Gem gel',
      use: 'Holds stones and charms until the next visit.',
      tip: 'Clear, no-wipe and stiff enough that nothing slides before curing.',
    },
    builderGel: {
      name: 'Builder gel',
      use: 'Builds length and a strong apex.',
      tip: 'Self-levelling without running, and little heat as it cures.',
    },
    tips: {
      name: 'Full-cover tips',
      use: 'An even set of extensions in less time.',
      tip: 'Thin at the cuticle, in many sizes, with refills sold by the size.',
    },
    forms: {
      name: 'Sculpting forms',
      use: 'Support the gel while you sculpt or mend a corner.',
      tip: 'Stiff and sticky, with printed guides for length.',
    },
    acrylic: {
      name: 'Acrylic powder and liquid',
      use: 'Hard-wearing extensions that need no lamp.',
      tip: 'EMA liquid, never MMA, with powder from the same system. Ventilate well.',
    },
    dustCollector: {
      name: 'Dust collector',
      use: 'Catches filing dust before you breathe it.',
      tip: 'Strong, quiet suction and a fine filter that you can replace.',
    },
    nippers: {
      name: 'Cuticle nippers and pusher',
      use: 'Lift and trim dead skin for a clean edge.',
      tip: 'Stainless steel that can be sterilised and sharpened. Keep several sets.',
    },
    files: {
      name: 'Files and buffers',
      use: 'Shape and smooth the natural nail.',
      tip: '180 to 240 grit, cheap enough to use a new one for each client.',
    },
    softener: {
      name: 'Cuticle softener',
      use: 'Loosens cuticle so that you cut less.',
      tip: 'Quick to act, easy to dose and easy to rinse off before gel.',
    },
    oil: {
      name: 'Cuticle oil',
      use: 'Finishes every service, and sells well for home care.',
      tip: 'A light base such as jojoba, in a dropper that never touches skin.',
    },
    disinfectant: {
      name: 'Tool disinfectant',
      use: 'For washed tools and your table, between clients.',
      tip: 'A stated contact time and local approval. Your rules may also require an autoclave.',
    },
    acetone: {
      name: 'Acetone',
      use: 'Soaks off soft gel and acrylic.',
      tip: 'Full strength, in a pump that seals. Store it away from heat and flame.',
    },
    wraps: {
      name: 'Foil wraps or clips',
      use: 'Keep remover on the nail and off the skin.',
      tip: 'Pre-cut with a pad, or clips that you can wash and disinfect.',
    },
    drill: {
      name: 'Electric file',
      use: 'Thins old product quickly before a soak or an infill.',
      tip: 'A light handpiece with little vibration, steady at low speed, and reverse.',
    },
    bits: {
      name: 'Removal bits',
      use: 'Cut through gel and acrylic with less heat.',
      tip: 'Carbide or ceramic with a rounded tip, cut for the hand that you work with.',
    },
    gloves: {
      name: 'Gloves and masks',
      use: 'Protect you from dust and uncured gel.',
      tip: 'Nitrile, changed after touching gel or acetone, and a close-fitting dust mask.',
    },
    sticks: {
      name: 'Wooden sticks',
      use: 'Slide softened gel off without scraping the nail.',
      tip: 'Smooth, with a flat bevel, in packs large enough to use each once.',
    },
    wipes: {
      name: 'Lint-free wipes',
      use: 'Clean nails and brushes without leaving fibres in the gel.',
      tip: 'Soft, absorbent and pre-cut, in a box that keeps dust out.',
    },
    deskLight: {
      name: 'Task light',
      use: 'Shows true colour as you work, and in your photos.',
      tip: 'Neutral white, a CRI above 90, a dimmer and no flicker on camera.',
    },
    armRest: {
      name: 'Arm rest',
      use: 'Keeps her hand steady and your back straight.',
      tip: 'A cover that can be disinfected, and room for a lamp beneath.',
    },
    footFile: {
      name: 'Foot file and toe separators',
      use: 'Smooth heels and keep toes apart during a pedicure.',
      tip: 'A steel handle with single-use pads, and new separators for each client.',
    },
  },
};
