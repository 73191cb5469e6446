@import "tailwindcss";
@import "uniwind";

@source "../app";
@source "../components";
@source "../roles";

@theme {
  --font-outfit: "Outfit-Regular";
  --font-outfit-medium: "Outfit-Medium";
  --font-outfit-bold: "Outfit-Bold";
  --font-outfit-extrabold: "Outfit-ExtraBold";

  --radius-small: 12px;
  --radius-tile: 16px;
  --radius-field: 20px;
  --radius-row: 24px;
  --radius-card: 28px;
  --radius-sheet: 32px;
}

@layer theme {
  :root {
    @variant light {
      --color-page: #f4faf2;
      --color-card: #ffffff;
      --color-field: #f0f7ee;
      --color-ink: #142016;
      --color-secondary: #4a5f4e;
      --color-muted: #5f7363;
      --color-accent: #1f7a2b;
      --color-on-accent: #ffffff;
      --color-accent-soft: #e4efe6;
      --color-danger: #b3383b;
      --color-danger-soft: #f6e7e7;
      --color-warning: #8a5a00;
      --color-warning-soft: #f1ebe0;
      --color-info: #2b6580;
      --color-info-soft: #e6edf0;
      --color-divider: #1420160f;
      --color-track: #14201624;
    }

    @variant dark {
      --color-page: #000000;
      --color-card: #141414;
      --color-field: #1b1b1b;
      --color-ink: #e8f2ea;
      --color-secondary: #a0b8a4;
      --color-muted: #7f9883;
      --color-accent: #9ef700;
      --color-on-accent: #0c0a09;
      --color-accent-soft: #2a3811;
      --color-danger: #e88a8c;
      --color-danger-soft: #362727;
      --color-warning: #e8c06a;
      --color-warning-soft: #363022;
      --color-info: #7abcd4;
      --color-info-soft: #242f33;
      --color-divider: #e8f2ea0f;
      --color-track: #e8f2ea24;
    }
  }
}
