export const SCREEN_TITLE = 'Describe my situation';

export const LOADING = 'Loading the model';

export const DRAFT_FAILED = "Couldn't draft a board — try again or start blank";

export const EXAMPLE =
  'My tomato plants are wilting. The soil is damp every morning. The lower leaves turned yellow first. The peppers next to them look fine. We had a heatwave last week. What is wrong with them?';
