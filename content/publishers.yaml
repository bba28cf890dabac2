- id: myna
  name: Myna Books
  translation: 八哥童书
- id: bamboo
  name: Bamboo Shoot Books
  translation: 小竹笋童书
