export const API_URL = 'http://api.myna.test';
