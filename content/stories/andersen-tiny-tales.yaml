id: andersen-tiny-tales
title: Andersen's Little Tales
translation: 安徒生小故事
collection: andersen
cover: {color: coral, sprites: [snowman, teapot]}
stories:
  - id: quite-true
    title: It's Quite True!
    translation: 完全是真的
    level: medium
    source: Andersen, It's Quite True!
    scenes: |
      @ farm white-hen feather hen
      One evening, a white hen lost a little feather. | 一天傍晚，一只白母鸡掉了一根小羽毛。
      "The more I lose, the prettier I get," she joked. | 她开玩笑说：“我越掉毛越漂亮。”
      The hen beside her whispered to a friend. | 旁边的母鸡悄悄告诉了朋友。
      "Someone is pulling out her feathers to look pretty!" | “有只鸡为了漂亮，在拔自己的毛！”
      @ night-forest owl pigeon
      An owl heard this and told the pigeons. | 猫头鹰听见了，告诉了鸽子。
      "She has pulled out all of them. It's quite true!" | “她把毛全拔光了，完全是真的！”
      @ village pigeon rooster surprise bat
      "Two hens have done it and caught cold," said the pigeons. | 鸽子说：“有两只母鸡拔光了毛，都着凉了。”
      "Three hens have died of it!" cried the rooster. | 公鸡叫道：“有三只母鸡因为这个死了！”
      The story went from farm to farm. | 故事从一个农场传到另一个农场。
      @ farm white-hen surprise hen
      When it came home, there were five dead hens in it. | 等它传回来，已经变成死了五只母鸡。
      "How silly of them!" said the white hen. | 白母鸡说：“她们可真傻！”
      "This should be in the newspaper." | “这事应该登报。”
      And so one little feather became five hens. | 就这样，一根小羽毛变成了五只母鸡。
  - id: buckwheat
    title: The Buckwheat
    translation: 荞麦
    level: medium
    source: Andersen, The Buckwheat
    scenes: |
      @ field herb wheat tree
      A field of buckwheat grew beside an old willow tree. | 一棵老柳树旁长着一片荞麦。
      The wheat nearby bent low, heavy with grain. | 附近的麦子颗粒饱满，低低地弯着腰。
      But the buckwheat stood up straight and proud. | 荞麦却骄傲地挺得笔直。
      "My flowers are as pretty as apple blossom," it said. | 它说：“我的花像苹果花一样美。”
      @ field herb storm flower wheat
      Then a great storm came. | 这时，一场暴风雨来了。
      "Bend your head, as we do!" called the flowers. | 花儿们喊：“快像我们一样低下头！”
      "Don't look at the lightning!" said the willow. | 柳树说：“别去看闪电！”
      "I bend for nobody," said the buckwheat. | 荞麦说：“我对谁都不低头。”
      @ field herb lightning
      It stared right up at the sky, and the lightning flashed. | 它直直地瞪着天空，一道闪电劈了下来。
      @ field wilted-flower wheat flower sun
      After the storm, the flowers stood up, fresh and clean. | 雨过天晴，花儿们又抬起头来，清新又干净。
      But the buckwheat was burned black. | 荞麦却被烧得焦黑。
      @ field tree tears sparrow
      Drops fell from the willow's leaves. | 水珠从柳叶上一滴滴落下。
      "Why are you crying?" asked the sparrows, so he told them. | 麻雀问：“你为什么哭呀？”柳树就讲了这个故事。
      And the sparrows told me. | 麻雀又把它讲给了我。
  - id: darning-needle
    title: The Darning Needle
    translation: 织补针
    level: medium
    source: Andersen, The Darning Needle
    scenes: |
      @ cottage needle shoe maid
      A thick old needle thought that she was very fine. | 一根又粗又旧的织补针，总觉得自己十分纤细。
      "Careful!" she told the fingers. "You might not even see me." | 她对手指说：“小心点儿！我细得你们都看不见。”
      They pushed her into a slipper, and she broke. | 手指把她往拖鞋里一扎，她断了。
      "I was too fine for that work," she said. | 她说：“我太精细了，干不了这种活。”
      @ cottage needle scarf maid
      The cook used her to pin a scarf. | 厨娘拿她来别围巾。
      "Now I'm a jewel!" she said, standing up tall. | 她挺直了身子说：“现在我是首饰了！”
      She stood so tall that she fell into the sink. | 她挺得太直，一下掉进了水槽。
      @ village needle gem leaf
      "I'm going travelling," she said, as she washed into the street. | 她被冲到街上，还说：“我要去旅行了。”
      There she met a bit of broken bottle. | 她在那儿遇见一块碎玻璃。
      "You must be a diamond," she said. | 她说：“您一定是钻石吧。”
      "Something like that," he said. | 玻璃说：“差不多吧。”
      @ river needle egg boy
      Some boys stuck her in an eggshell for a boat. | 几个男孩把她插在蛋壳里当小船。
      @ road needle cart
      Then a cart rolled right over her. | 后来，一辆车从她身上碾了过去。
      She lay there, flat in the mud, still feeling very fine. | 她平躺在泥里，仍然觉得自己十分高贵。
  - id: top-and-ball
    title: The Top and the Ball
    translation: 陀螺和皮球
    level: medium
    source: Andersen, The Sweethearts
    scenes: |
      @ cottage ball spinning-top boy
      A spinning top and a ball lived in the same drawer. | 陀螺和皮球住在同一个抽屉里。
      "Shall we get married?" asked the top. | 陀螺问：“我们结婚好吗？”
      "I am made of fine leather," said the ball. | 皮球说：“我可是上等皮子做的。”
      "I am almost promised to a swallow." | “我差不多已经跟一只燕子订婚了。”
      @ garden boy ball swallow
      Next day, the boy threw her high in the air. | 第二天，男孩把她高高地抛上天。
      The ninth time, she did not come back. | 抛到第九次，她没有回来。
      "She has gone to the swallow," sighed the top. | 陀螺叹道：“她去找燕子了。”
      @ cottage spinning-top sparkles thought
      He thought about her for five years. | 他想了她五年。
      Every year, she grew more beautiful in his mind. | 在他心里，她一年比一年美。
      Then he was painted gold, and he jumped into the dustbin. | 后来他被漆成了金色，一不小心蹦进了垃圾箱。
      @ village spinning-top ball cabbage
      Something like an old apple spoke to him. | 一个像烂苹果的东西跟他说起话来。
      "I lay in a wet gutter for five years," it said. | 它说：“我在湿漉漉的檐沟里躺了五年。”
      He knew her, but he said nothing. | 他认出了她，却没有作声。
      @ cottage maid spinning-top
      The maid found him and took him back inside. | 女仆找到他，把他带回了屋里。
      He never talked about the ball again. | 他再也没提起过那个皮球。
  - id: andersen-snowman
    title: The Snowman
    translation: 雪人
    level: medium
    source: Andersen, The Snowman
    scenes: |
      @ snow snowman dog sun
      "What lovely cold weather!" said the new snowman. | 刚堆好的雪人说：“这天冷得真舒服！”
      "The sun will soon teach you to run," said the dog. | 狗说：“太阳很快就会教你跑起来的。”
      @ snow snowman dog house
      "I used to live indoors, by the stove," he went on. | 他又说：“我从前住在屋里，就在火炉旁边。”
      "It's the best thing in the world." | “那是世上最好的东西。”
      @ night-snow snowman heart fire
      The snowman looked through the window and saw it glowing red. | 雪人往窗里一看，看见了红彤彤的火炉。
      Something moved inside him. | 他心里有什么东西动了一下。
      "I must go and sit beside her," he said. | 他说：“我一定要去坐在她身边。”
      "You would melt," said the dog. | 狗说：“你会化掉的。”
      But the snowman watched the stove all day and all night. | 可雪人还是日日夜夜望着火炉。
      @ garden snowman tears sun
      Then the weather changed, and he grew smaller and smaller. | 后来天气变了，他越来越小。
      One morning, he was gone. | 一天早上，他不见了。
      @ garden dog sticks flower
      In his place stood the stove's old poker. | 他站过的地方，立着一根旧拨火棍。
      The boys had built him around it. | 孩子们当初就是围着它堆的雪人。
      "Now I understand," said the dog. "That was his heart." | 狗说：“我明白了，那就是他的心呀。”
  - id: proud-teapot
    title: The Teapot
    translation: 茶壶
    level: medium
    source: Andersen, The Teapot
    scenes: |
      @ cottage teapot tea table
      There was once a very proud teapot. | 从前有一把非常骄傲的茶壶。
      "The cups have handles, but only I have a spout," she said. | 她说：“杯子都有把手，可只有我有壶嘴。”
      "I am the queen of the table." | “我是餐桌上的女王。”
      @ cottage teapot tears maid surprise
      But one day, someone dropped her. | 可是有一天，有人把她摔了。
      Her spout and her handle broke off, and the cups laughed. | 壶嘴和把手都摔掉了，杯子们笑了起来。
      She was given to a poor woman. | 她被送给了一个穷苦的女人。
      @ cottage old-woman teapot seedling
      The woman filled her with earth and planted a bulb inside. | 女人给她装上土，种下一个球根。
      Now the teapot had a living heart! | 现在，茶壶有了一颗活生生的心！
      @ cottage teapot heart tulip
      It grew and opened into a beautiful flower. | 球根发了芽，开出一朵美丽的花。
      Everyone praised the flower, and nobody noticed the teapot. | 人人都夸那朵花，谁也没注意茶壶。
      To her surprise, she was happier than ever. | 没想到，她却比从前任何时候都快乐。
      @ garden teapot potted-plant
      At last the flower was moved to a bigger pot. | 后来，花被移进了更大的花盆。
      The teapot was left in the yard. | 茶壶被丢在了院子里。
      "But I remember," she said, "and nobody can take that away." | 她说：“可我有回忆，这是谁也拿不走的。”
  - id: silver-shilling
    title: The Silver Shilling
    translation: 一枚银毫
    level: medium
    source: Andersen, The Silver Shilling
    scenes: |
      @ market coin traveller purse
      A bright silver coin went abroad in a traveller's purse. | 一枚亮闪闪的银毫躺在旅人的钱包里出了国。
      He wanted to see the world, so he slipped out. | 他想看看世界，就溜了出来。
      @ market coin tears merchant anger
      But nobody in that country knew him. | 可那个国家谁也不认识他。
      "This isn't our money," people said. "It's false!" | 人们说：“这不是我们的钱，是假的！”
      "But I'm good silver," he thought sadly. | 他难过地想：“可我是真银子呀。”
      They passed him on in the dark and scolded him by day. | 人们夜里把他偷偷花出去，白天又骂他。
      @ cottage coin old-woman little-girl
      One poor woman made a hole in him. | 一个穷苦的女人在他身上打了个洞。
      She gave him to a child to wear for luck. | 她把他送给一个孩子，当作吉祥物戴着。
      But soon he was spent again, and the years went by. | 可不久他又被花掉了，一年年就这样过去。
      @ village coin traveller heart
      Then one day, a stranger looked at him and smiled. | 有一天，一个外乡人看着他笑了。
      "Why, here's a good, honest coin from home!" | “哎呀，这是我家乡货真价实的好银毫！”
      He wrapped him in clean paper and carried him back. | 那人用干净的纸把他包好，带回了故乡。
      "I was real all the time," thought the happy coin. | 银毫高兴地想：“我一直都是真的。”
  - id: high-jumpers
    title: The High Jumpers
    translation: 跳高者
    level: medium
    source: Andersen, The Jumpers
    scenes: |
      @ palace-hall flea grasshopper frog king
      A flea, a grasshopper and a toy frog had a contest. | 跳蚤、蚱蜢和玩具跳蛙要比赛。
      "The highest jumper shall marry my daughter," said the king. | 国王说：“谁跳得最高，就把女儿嫁给谁。”
      The flea talked about his fine family. | 跳蚤夸耀自己出身高贵。
      The grasshopper talked about his beautiful singing. | 蚱蜢夸耀自己歌声动听。
      The frog said nothing, so everyone thought that he was wise. | 跳蛙一言不发，大家就觉得他很有学问。
      @ palace-hall king question grasshopper
      The flea jumped so high that nobody could see him. | 跳蚤跳得太高，谁也没看见。
      "He didn't jump at all," they said. | 大家说：“他根本没跳。”
      The grasshopper jumped right into the king's face. | 蚱蜢一下跳到了国王的脸上。
      "How nasty!" said the king. | 国王说：“真讨厌！”
      @ palace-hall frog princess heart king
      The frog thought for a long time. | 跳蛙想了好半天。
      Then he made one little hop onto the princess's knee. | 然后他轻轻一蹦，落在公主的膝上。
      "Nothing is higher than my daughter," said the king. "He wins!" | 国王说：“没有什么比我女儿更高贵，他赢了！”
      @ meadow grasshopper music
      The grasshopper is still singing about how unfair it was. | 蚱蜢到现在还在唱，说这太不公平了。
  - id: flax
    title: The Flax
    translation: 亚麻
    level: medium
    source: Andersen, The Flax
    scenes: |
      @ field hyacinth fence sun
      The flax stood in the field with its blue flowers. | 亚麻开着蓝色的小花，站在田里。
      "I am the happiest of all!" it said. | 它说：“我是最幸福的！”
      "Just wait," creaked the fence. "Your song will soon be over." | 篱笆吱吱地说：“等着瞧吧，你的歌快唱完了。”
      @ workshop woman spinning-wheel loom
      People pulled it up, beat it and spun it. | 人们把它拔起来，又打又纺。
      That hurt, but it became a beautiful cloth. | 虽然很疼，它却变成了一块漂亮的布。
      "My song isn't over," it said. "It's just beginning!" | 它说：“我的歌没有完，才刚开始呢！”
      @ cottage woman scissors coat
      The cloth became twelve shirts, and they were worn to rags. | 布做成了十二件衬衫，后来穿成了破布。
      @ workshop man scroll books
      The rags were boiled and made into fine white paper. | 破布被煮烂，做成了洁白的纸。
      Someone wrote wonderful stories on it, and they became books. | 有人在上面写下美妙的故事，故事又印成了书。
      "Who would have thought it?" said the flax. | 亚麻说：“谁想得到呢？”
      @ night-cottage boy girl fire sparkles
      At last the old paper was put on the fire. | 最后，旧纸被放进了火里。
      "Now the song is over," said the children. | 孩子们说：“这下歌唱完了。”
      "The song is never over!" sang the sparks, flying upwards. | 火星一边往上飞，一边唱：“歌是永远唱不完的！”
  - id: snail-and-rosebush
    title: The Snail and the Rosebush
    translation: 蜗牛和玫瑰树
    level: medium
    source: Andersen, The Snail and the Rosebush
    scenes: |
      @ garden snail rose
      A snail lived under a rosebush. | 玫瑰树下住着一只蜗牛。
      "Wait until my time comes," he said. | 他说：“等我的时候到了，你们瞧着吧。”
      "I will do much more than grow roses." | “我要做的事，可比开花了不起多了。”
      "I can't wait to see it," said the rosebush. | 玫瑰树说：“我真想早点儿看到。”
      @ snow snail zzz bush
      A year passed, and then another. | 一年过去了，又一年过去了。
      @ garden snail rose rose
      "Still only roses?" said the snail. "Why do you do it?" | 蜗牛说：“还是只会开花？你这是为什么？”
      "The sun is warm, and I'm happy," she said. | 她说：“阳光这么暖，我很快乐。”
      "And what have you given the world?" | “你给了世界什么呢？”
      "The world is nothing to me," he said, and went inside. | “世界跟我没关系。”他说完就缩进了壳里。
      @ garden rose heart little-girl woman
      The rosebush remembered her flowers. | 玫瑰树想起了自己开过的花。
      A mother had kept one in a book. | 有位母亲把一朵夹在了书里。
      A child had kissed another. | 有个孩子亲吻过另一朵。
      "That has been my life," she thought, "and it was good." | 她想：“这就是我的一生，真好。”
      And the snail? He is still waiting for his time. | 蜗牛呢？他还在等他的时候到来。
  - id: happy-family
    title: The Happy Family
    translation: 幸福的家庭
    level: medium
    source: Andersen, The Happy Family
    scenes: |
      @ garden snail snail leaf
      Two old white snails lived under some big green leaves. | 两只白色的老蜗牛住在一片大绿叶底下。
      They thought that those leaves were the whole world. | 他们以为这些叶子就是整个世界。
      They had taken in a little snail and loved him dearly. | 他们收养了一只小蜗牛，非常疼爱他。
      @ garden snail ant mosquito
      "It's time that he had a wife," said Mother Snail. | 蜗牛妈妈说：“他该娶媳妇了。”
      "Our queen has a palace with seven hundred halls," said the ants. | 蚂蚁说：“我们的女王有一座七百条走廊的宫殿。”
      "He is not going to live in an anthill!" | “他可不能住到蚂蚁窝里去！”
      "We know a snail with her own house," said the gnats. | 小飞虫说：“我们认识一位自己有房子的蜗牛姑娘。”
      @ meadow snail bush
      She lived a hundred steps away, and she came in eight days. | 她住在一百步以外，走了八天才到。
      That showed that she came from a good family. | 这说明她的确出身好人家。
      @ garden snail heart snail rain
      Six glow-worms lit the wedding. | 六只萤火虫为婚礼照明。
      The rain drummed on the leaves, just for them. | 雨点在叶子上敲鼓，专为他们而敲。
      The sun shone just for them, too, or so they thought. | 太阳也专为他们而照，至少他们是这么想的。
      And the whole family was very happy. | 这一家子过得幸福极了。
  - id: money-pig
    title: The Money Pig
    translation: 存钱猪
    level: medium
    source: Andersen, The Money Pig
    scenes: |
      @ cottage little-pig coin doll teddy-bear
      A clay money pig stood high on the cupboard. | 一只泥做的存钱猪高高地站在柜子上。
      He was so full that he could not even rattle. | 他装得太满，连响都不响了。
      "I could buy every toy here," he thought. | 他想：“这里的玩具，我全买得起。”
      @ night-cottage doll teddy-bear drum
      One night, the doll said, "Let's play at being people!" | 一天夜里，娃娃说：“我们来扮人玩吧！”
      They wrote the pig a letter, because he was so grand. | 存钱猪太高贵了，大家特地给他写了请帖。
      "I will watch from up here," he said. | 他说：“我就在上面看吧。”
      @ night-cottage doll music teddy-bear little-pig
      The toys put on a play, and he enjoyed it. | 玩具们演了一出戏，他看得很满意。
      "I may leave one of them some money," he thought. | 他想：“也许我会给他们中的哪个留点儿钱。”
      He leaned over to choose, and down he fell. Crash! | 他探身想挑一个，结果掉了下来。哗啦！
      @ night-cottage coin coin doll surprise
      The coins danced away to see the world. | 硬币蹦蹦跳跳，见世面去了。
      @ cottage little-pig doll
      Next day, a new pig stood on the cupboard. | 第二天，柜子上站了一只新的存钱猪。
      He was empty, so he could not rattle either. | 他是空的，所以也一样不响。
  - id: two-candles
    title: The Two Candles
    translation: 两支蜡烛
    level: medium
    source: Andersen, The Candles
    scenes: |
      @ cottage candle candle woman
      A fine wax candle lay beside a cheap little one. | 一支上等蜡烛旁边，躺着一支便宜的小蜡烛。
      "Tonight I'll shine at a grand party," he said. | 大蜡烛说：“今晚我要去照亮盛大的舞会。”
      "How lucky you are!" sighed the little candle. | 小蜡烛叹道：“你真有福气！”
      @ village woman boy basket candle
      The lady of the house gave her to a poor boy. | 女主人把小蜡烛送给了一个穷孩子。
      "Your mother works late," she said. "Take this, too." | 她说：“你妈妈要干活到很晚，把这个也带上吧。”
      @ palace-hall girl heart candle ribbon
      The lady's little daughter was jumping for joy. | 女主人的小女儿高兴得直跳。
      "I'm going to wear red ribbons and dance!" | “我要系上红丝带去跳舞啦！”
      "I'll never see such a happy face again," thought the candle. | 小蜡烛想：“我再也见不到这么快乐的脸了。”
      @ night-cottage little-girl heart candle potato
      That night, she was lit in a small, bare room. | 那天晚上，她在一间空荡荡的小屋里被点亮了。
      The youngest child came in and whispered a secret. | 最小的孩子跑进来，悄悄说出一个秘密。
      "We're having hot potatoes tonight! Hot potatoes!" | “今晚我们有热土豆吃！热土豆呀！”
      Her face shone just as brightly as the other girl's. | 她的脸和那个女孩的一样光彩照人。
      @ night-village candle star house
      "The wax candle can't be happier than I am," thought the candle. | 小蜡烛想：“大蜡烛也不会比我更快乐。”
      And the stars shone on both houses alike. | 星星同样照着这两户人家。
  - id: snowdrop
    title: The Snowdrop
    translation: 雪花莲
    level: short
    source: Andersen, The Snowdrop
    scenes: |
      @ snow seedling sun
      A little flower is sleeping under the snow. | 一朵小花在雪底下睡觉。
      The sun knocks on her door. | 阳光来敲她的门。
      "Is it summer?" she asks. "I'm coming!" | 她问：“夏天到了吗？我来啦！”
      @ snow snowdrop wind
      "You are too early," says the wind. | 风说：“你来得太早了。”
      It is very cold, but she stands tall. | 天很冷，她却站得直直的。
      @ snow snowdrop girl heart
      "The first flower!" cries a girl. | 一个女孩叫道：“第一朵花！”
      She sends the flower to a friend. | 她把小花寄给了朋友。
      @ cottage old-man book snowdrop
      He keeps her in a book of poems. | 朋友把她夹在一本诗集里。
      Years later, a reader finds her there. | 许多年后，一位读书人发现了她。
      "Brave little flower," he says. "Stay here." | 他说：“勇敢的小花，就留在这儿吧。”
  - id: emperors-beetle
    title: The Beetle
    translation: 甲虫
    level: medium
    source: Andersen, The Beetle
    scenes: |
      @ farm beetle white-horse
      The emperor's horse got golden shoes for being brave. | 皇帝的马因为勇敢，得到了金马掌。
      "Now me," said a beetle, holding out his thin legs. | 一只甲虫伸出细腿说：“该我了。”
      "Why you?" asked the smith. | 铁匠问：“凭什么？”
      "How rude!" said the beetle. "I am leaving." | 甲虫说：“真无礼！我走了。”
      @ garden beetle ladybird rose
      "Isn't our garden lovely?" said a ladybird. | 瓢虫说：“我们的花园多美呀！”
      "It hasn't even got a dung heap," he said. | 他说：“连个粪堆都没有。”
      Nothing was good enough for him anywhere. | 不管走到哪儿，他都看不上眼。
      @ pond beetle shoe boy
      Then two boys sent him sailing in an old shoe. | 后来，两个男孩把他放进旧鞋里漂走了。
      He was very frightened, until a girl set him free. | 他吓坏了，幸好一个姑娘救了他。
      @ farm beetle idea white-horse
      He flew through a window and landed on something soft. | 他飞进一扇窗户，落在软软的东西上。
      It was the emperor's horse! | 正是皇帝的那匹马！
      "Now I understand," he said. | 他说：“现在我明白了。”
      "They gave him golden shoes because I was going to ride him!" | “给他钉金马掌，原来是因为我要骑他呀！”
