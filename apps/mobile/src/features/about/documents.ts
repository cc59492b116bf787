export type AboutDocument = {
  title: string;
  introduction: string;
  sections: { title: string; text: string }[];
};

export const PRIVACY: AboutDocument = {
  title: 'Privacy',
  introduction: 'No ads, no analytics, no tracking. We never sell your data.',
  sections: [
    {
      title: 'Heart data',
      text: 'Heart rate and its variability are read from your phone’s health store to draw your charts. The app does not store them, never sends them to us and never sells them. They leave your phone only in a report that you export yourself.',
    },
    {
      title: 'Without an account',
      text: 'Your level, tolerances, medications and log stay on this phone. They are left out of its cloud backup, so they are lost with the phone.',
    },
    {
      title: 'With an account',
      text: 'We keep your email address, display name, level, anaphylaxis answer, tolerances, log, subscription and what you post, until you delete the account in Profile. Other members see only your display name, your posts and how many members follow you or are followed by you.',
    },
    {
      title: 'Searches and location',
      text: 'Searches and barcodes go to our server, which answers without recording them. Verdicts are worked out on your phone. Your location is rounded to about a kilometer before it is sent, and our server doesn’t keep it.',
    },
    {
      title: 'Photos and voice',
      text: 'Labels and spoken meals are turned into text on this phone. On Android, Google’s ML Kit reads labels and barcodes; we switch off its usage reports, though Google Play services may still collect some. On a watch, Apple decides where dictation is processed. Photos and videos that you post lose their location tags.',
    },
    {
      title: 'Maps',
      text: 'The map’s provider, OpenFreeMap, sees your network address and the area on screen.',
    },
  ],
};

export const TERMS: AboutDocument = {
  title: 'Terms of use',
  introduction: 'Alpha-Gal Safety is a reference. It is not a medical device, and gives no medical advice.',
  sections: [
    {
      title: 'Verdicts',
      text: 'Our data can be old, incomplete or wrong, and no clinician has reviewed our ratings. Read the package, and ask your clinician or pharmacist. In a severe reaction, use epinephrine and call emergency services.',
    },
    {
      title: 'Premium',
      text: 'Premium is a subscription billed by the App Store or Google Play. It renews until you cancel it there; deleting the app or your account does not cancel it. When it ends, nothing that you saved is deleted.',
    },
    {
      title: 'Community',
      text: 'You are responsible for what you post. We remove posts that break the community rules. Members’ posts and reviews are their own experience, and never change a verdict.',
    },
  ],
};

export const CREDITS: AboutDocument = {
  title: 'Sources and credits',
  introduction:
    'Ingredient ratings were labelled by an AI model from the CDC’s guidance, medical papers and product labels. Each finding links to its source.',
  sections: [
    {
      title: 'Medications',
      text: 'DailyMed and RxNorm of the U.S. National Library of Medicine (NLM), and openFDA. NLM is not responsible for this app and does not endorse it.',
    },
    {
      title: 'Packaged foods',
      text: 'FoodData Central of the U.S. Department of Agriculture. Our food vocabulary was checked against labels from Open Food Facts contributors (ODbL).',
    },
    {
      title: 'Restaurants',
      text: 'The chains’ own statements, All The Places (CC0), and MenuStat of the New York City health department. City names are from GeoNames (CC BY 4.0).',
    },
    { title: 'Maps', text: 'OpenFreeMap and OpenMapTiles, with data © OpenStreetMap contributors.' },
    {
      title: 'Pictures and type',
      text: 'Microsoft’s Fluent Emoji (MIT), Phosphor Icons (MIT), and the Fraunces and Figtree typefaces (SIL Open Font License).',
    },
  ],
};
