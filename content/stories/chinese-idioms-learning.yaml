id: chinese-idioms-learning
title: Brush, Book and Bow
translation: 勤学故事
collection: chinese-idioms
cover: {color: blue, sprites: [chinese-scholar, books]}
stories:
  - id: new-home-for-mencius
    title: A New Home for Mencius
    translation: 孟母三迁
    level: short
    source: 孟母三迁
    scenes: |
      @ rice-field chinese-woman chinese-boy
      Little Mencius copied everything he saw. | 小孟子看见什么就学什么。
      His first home was near some graves. | 他的第一个家在墓地旁边。
      So he played at crying all day. | 他就整天学人家哭。
      "This won't do," said his mother. | 母亲说：“这可不行。”
      @ chinese-town chinese-woman chinese-boy speech chinese-merchant
      They moved next to a market. | 他们搬到了集市旁边。
      "Meat for sale!" he shouted all day. | 他整天吆喝：“卖肉喽！”
      Mother packed their things again. | 母亲又收拾起行李。
      @ chinese-courtyard chinese-woman chinese-boy book chinese-scholar
      Their third home was beside a school. | 第三个家在学堂旁边。
      Soon he was bowing and reading. | 很快，他就学着行礼、读书了。
      "Here we stay," she said. | 母亲说：“我们就住这儿了。”
  - id: cloth-on-loom
    title: The Cloth on the Loom
    translation: 孟母断织
    level: short
    source: 孟母断织
    scenes: |
      @ chinese-room chinese-woman loom chinese-boy
      Mencius came home early one day. | 一天，孟子早早地回了家。
      "Why aren't you at school?" asked Mother. | 母亲问：“你怎么没在学堂？”
      "I got tired of it." | “我不想学了。”
      @ chinese-room chinese-woman scissors chinese-boy surprise
      She cut the cloth on her loom. | 母亲剪断了织布机上的布。
      "Mother, that was weeks of work!" | “娘，这可是您织了好久的呀！”
      "Yes, and now it is no use." | “是啊，现在它没用了。”
      "Stop learning halfway, and it's just the same." | “读书半途而废，也是这样。”
      @ chinese-room chinese-boy books
      Mencius looked at the broken threads. | 孟子看着那些断了的线。
      He never missed a lesson again. | 他再也没有逃过学。
  - id: waiting-in-snow
    title: Waiting in the Snow
    translation: 程门立雪
    level: short
    source: 程门立雪
    scenes: |
      @ chinese-courtyard chinese-scholar chinese-young-man door
      Two students came to ask a question. | 两个学生来向老师请教。
      But Master Cheng was asleep in his chair. | 可程先生正坐着打盹儿。
      "Let's not wake him," whispered Yang Shi. | 杨时小声说：“别吵醒他。”
      @ snow chinese-scholar chinese-young-man snowflake
      They stood outside, and snow began to fall. | 他们站在门外，天下起了雪。
      It covered their hats and shoes. | 雪盖住了他们的帽子和鞋。
      @ snow chinese-scholar chinese-young-man chinese-old-man surprise
      At last the teacher opened his eyes. | 老师终于睁开了眼睛。
      The snow was a foot deep! | 雪已经有一尺深了！
      "Come in, come in!" he cried. | 他连忙喊：“快进来，快进来！”
      "Ask me anything you like." | “想问什么，尽管问。”
  - id: book-that-fell-apart
    title: The Book That Fell Apart
    translation: 韦编三绝
    level: short
    source: 韦编三绝
    scenes: |
      @ chinese-room chinese-old-man scroll
      Long ago, books were made of bamboo strips. | 很久以前，书是用竹片做的。
      Strong leather strings held them together. | 竹片用结实的皮绳编在一起。
      Old Confucius had one very hard book. | 孔子晚年有一本很难懂的书。
      @ chinese-room chinese-old-man surprise sticks
      He opened it so often, the strings broke. | 他翻得太勤，皮绳都断了。
      He mended them and went on reading. | 他编好以后，接着读。
      They broke again, and then again. | 皮绳断了一次又一次。
      @ chinese-room chinese-old-man scroll chinese-young-man question
      "Don't you know it yet?" asked a student. | 学生问：“您还没读懂吗？”
      "Give me a few more years," he smiled. | 孔子笑着说：“再给我几年吧。”
  - id: reading-by-snowlight
    title: Reading by Snowlight
    translation: 孙康映雪
    level: short
    source: 孙康映雪
    scenes: |
      @ night-chinese-room chinese-boy tears book
      Sun Kang was too poor to buy oil. | 孙康家里穷，买不起灯油。
      The long winter nights seemed wasted. | 漫长的冬夜就这样白白过去。
      @ night-chinese-room chinese-boy surprise door
      Once he woke and saw a pale light. | 一天夜里，他醒来看见一片白光。
      "Is it morning already?" | “天已经亮了吗？”
      He opened the door. | 他打开了门。
      @ night-snow chinese-boy book moon
      The moon was shining on fresh snow! | 原来是月光照在刚下的雪上！
      He ran for his book. | 他赶紧跑去拿书。
      Every word was clear. | 每个字都看得清清楚楚。
      His fingers froze, but he read happily on. | 手指冻僵了，他还是读得很开心。
  - id: books-on-oxs-horn
    title: Books on the Ox's Horn
    translation: 牛角挂书
    level: short
    source: 牛角挂书
    scenes: |
      @ road chinese-young-man books ox
      Li Mi was riding to visit a friend. | 李密骑着牛去看朋友。
      His ox was very, very slow. | 他的牛走得非常慢。
      So he hung his books on its horn. | 他就把书挂在牛角上。
      @ road chinese-official horse chinese-young-man ox
      He read one page after another. | 他一页接一页地读。
      A great minister rode up behind him. | 一位大臣骑马从后面赶来。
      Li Mi did not even notice. | 李密一点儿也没察觉。
      @ meadow chinese-official heart chinese-young-man book
      "Who is this hard-working student?" | “这是哪家的书生，这么用功？”
      They talked the rest of the way. | 两人一路聊了起来。
      "This boy will go far," said the minister. | 大臣说：“这孩子将来一定有出息。”
  - id: reed-for-pen
    title: A Reed for a Pen
    translation: 画荻教子
    level: short
    source: 画荻教子
    scenes: |
      @ chinese-room chinese-woman chinese-boy tears
      Ouyang Xiu wanted to learn to write. | 欧阳修想学写字。
      But there was no money for paper. | 可家里没钱买纸。
      @ river chinese-woman idea reeds chinese-boy
      His mother took him to the river. | 母亲带他来到河边。
      She broke off a reed. | 她折下一根芦荻。
      "This is your pen," she said. | 她说：“这就是你的笔。”
      She smoothed the sand with her hand. | 她用手把沙子抹平。
      "And this paper will never run out." | “这张纸永远也用不完。”
      @ river chinese-woman chinese-boy heart reeds
      He wrote, rubbed out, and wrote again. | 他写了又抹，抹了又写。
      One day, all China would read his words. | 后来，全中国都在读他的文章。
  - id: four-pieces-of-porridge
    title: Four Pieces of Porridge
    translation: 划粥断齑
    level: short
    source: 划粥断齑
    scenes: |
      @ chinese-room chinese-young-man porridge
      Fan Zhongyan cooked one pot of porridge daily. | 范仲淹每天只煮一锅粥。
      When it was cold, he cut it up. | 粥凉了，他就把它划开。
      Two pieces were breakfast, and two were supper. | 两块当早饭，两块当晚饭。
      @ chinese-room chinese-young-man feast chinese-scholar
      A rich friend sent him meat and fish. | 一位有钱的朋友给他送来鱼和肉。
      Days later, the food was still there. | 过了几天，饭菜还原样放着。
      "Didn't you like it?" asked the friend. | 朋友问：“你不喜欢吗？”
      @ chinese-room chinese-young-man books porridge
      "I was afraid of liking it too much." | “我是怕自己太喜欢了。”
      "Then how could I go back to porridge?" | “那以后还怎么吃得下粥呢？”
  - id: bamboo-in-heart
    title: Bamboo in the Heart
    translation: 胸有成竹
    level: short
    source: 胸有成竹
    scenes: |
      @ bamboo-forest chinese-scholar bamboo
      Wen Tong planted bamboo outside his window. | 文同在窗外种了竹子。
      He watched it in sun and in wind. | 晴天看，刮风也看。
      @ bamboo-forest chinese-scholar bamboo rain
      When it rained, he ran out to look. | 下雨了，他还跑出去看。
      He knew how every leaf moved. | 每片叶子怎么动，他都知道。
      @ chinese-room chinese-scholar brush painting chinese-man
      When he painted, his brush flew. | 他画起画来，下笔如飞。
      The leaves seemed to whisper on the paper. | 纸上的竹叶好像在沙沙作响。
      "Don't you need a plan?" asked a visitor. | 客人问：“您不用打草稿吗？”
      "No, the bamboo is already in my heart." | “不用，竹子早就在我心里了。”
  - id: deep-into-wood
    title: Deep into the Wood
    translation: 入木三分
    level: short
    source: 入木三分
    scenes: |
      @ chinese-courtyard chinese-scholar brush
      Wang Xizhi practised writing every day. | 王羲之天天练字。
      Year by year, his hand grew stronger. | 一年又一年，他的手越来越有力。
      @ chinese-palace chinese-scholar brush chinese-emperor
      Once he wrote on a wooden board. | 有一次，他在一块木板上写了字。
      Later, the emperor wanted new words there. | 后来，皇帝想换上新的字。
      @ workshop chinese-man question knife log
      A carpenter began to shave the wood. | 木匠开始削木板。
      He took off one layer, then another. | 他削去一层，又削去一层。
      The words were still there! | 字还在上面！
      @ workshop chinese-man surprise log
      The ink had gone deep inside. | 墨迹已经深深地透进了木头。
      "And he did that with a soft brush!" | “他用的可是软软的毛笔啊！”
  - id: ink-for-lunch
    title: Ink for Lunch
    translation: 王羲之吃墨
    level: short
    source: 王羲之吃墨
    scenes: |
      @ chinese-room chinese-scholar brush bread chinese-boy
      Young Wang Xizhi was busy writing. | 年轻的王羲之正忙着写字。
      A boy brought him buns and garlic sauce. | 书童给他端来馒头和蒜泥。
      "Please eat while they're hot." | “请趁热吃吧。”
      "Mm," said Wang, not looking up. | 王羲之头也不抬地“嗯”了一声。
      @ chinese-room chinese-scholar bread bowl
      He took a bun and dipped it. | 他拿起馒头，蘸了蘸。
      He took a big bite. | 他咬了一大口。
      @ chinese-room chinese-scholar chinese-woman surprise
      His mother came in and stared. | 母亲走进来，愣住了。
      His mouth was black with ink! | 他满嘴都是黑墨汁！
      "How is your lunch?" she asked. | 她问：“午饭好吃吗？”
      "Lovely garlic today!" he said. | 他说：“今天的蒜泥真香！”
  - id: eighteen-jars-of-water
    title: Eighteen Jars of Water
    translation: 十八缸水
    level: short
    source: 十八缸水
    scenes: |
      @ chinese-room chinese-boy scroll chinese-scholar
      Wang Xianzhi showed Father his best writing. | 王献之把自己写得最好的字给父亲看。
      Father only added one small dot. | 父亲只添了一个小点。
      @ chinese-room chinese-boy scroll chinese-woman
      Then the boy showed his mother. | 他又拿给母亲看。
      "This dot is as good as your father's." | “只有这一点像你父亲写的。”
      His face turned red. | 他的脸红了。
      @ chinese-courtyard chinese-boy water-jar water-jar chinese-scholar
      "Father, what is your secret?" | “父亲，您的秘诀是什么？”
      "It's in those eighteen jars of water." | “就在那十八缸水里。”
      "Use it all for ink, and you'll know." | “用这些水磨墨，写完你就知道了。”
      It took years, but he emptied every one. | 他花了好多年，把每一缸都写完了。
  - id: two-chess-pupils
    title: Two Chess Pupils
    translation: 学弈
    level: short
    source: 学弈
    scenes: |
      @ chinese-courtyard chinese-old-man table chinese-boy chinese-young-man
      Qiu was the best chess player anywhere. | 弈秋是全国最会下棋的人。
      He taught two pupils at one table. | 他同时教两个学生。
      One listened to every word. | 一个学生每句话都认真听。
      @ chinese-courtyard chinese-young-man thought wild-goose
      The other sat just as still. | 另一个也坐得端端正正。
      But he was thinking about wild geese. | 可他心里想着大雁。
      "If one flies by, I'll get my bow." | “要是飞来一只，我就去拿弓。”
      @ chinese-courtyard chinese-boy table chinese-young-man tears
      Later, they played, and he lost every game. | 后来两人下棋，他一盘也没赢。
      "Am I less clever?" he asked. | 他问：“是我不够聪明吗？”
      "No, you were just not here," said Qiu. | 弈秋说：“不，是你的心不在这儿。”
  - id: general-goes-back-to-his-books
    title: The General Goes Back to His Books
    translation: 刮目相看
    level: short
    source: 刮目相看
    scenes: |
      @ chinese-palace chinese-general chinese-emperor
      General Lu Meng was brave but read nothing. | 吕蒙将军很勇敢，却不读书。
      "You should study," said his king. | 孙权说：“你该学习学习。”
      "I'm too busy!" | “我太忙了！”
      "Busier than me? I read every day." | “比我还忙吗？我可天天读书。”
      @ night-chinese-room chinese-general books candle
      So the general opened a book, then another. | 于是吕蒙翻开一本书，又翻开一本。
      @ chinese-room chinese-general chinese-scholar surprise
      Later, an old friend came to talk. | 后来，一位老朋友来找他聊天。
      "Is this really the same Lu Meng?" | “这还是原来那个吕蒙吗？”
      "People can change in three days," he laughed. | 吕蒙笑道：“三天不见，人就会变。”
      "Rub your eyes and look again!" | “你得擦亮眼睛重新看啦！”
  - id: three-books-day
    title: Three Books a Day
    translation: 开卷有益
    level: short
    source: 开卷有益
    scenes: |
      @ chinese-palace chinese-emperor books books
      An emperor had a thousand new books. | 宋太宗有一部新书，足足一千卷。
      "I'll read three a day," he said. | 他说：“我每天要读三卷。”
      @ chinese-room chinese-emperor book candle
      Some days, he had too much work. | 有些日子，他的事情实在太多。
      Then he read extra on his days off. | 他就在空闲时补上。
      @ chinese-room chinese-emperor book chinese-official
      "Please rest," begged his ministers. | 大臣们劝道：“请您歇歇吧。”
      "This must be so tiring!" | “这样太累了！”
      "Tiring? Not at all," he said. | 他说：“累？一点儿也不。”
      "Whenever I open a book, I gain something." | “只要翻开书，总会有收获。”
      In one year, he finished them all. | 一年时间，他就全读完了。
  - id: never-too-proud-to-ask
    title: Never Too Proud to Ask
    translation: 不耻下问
    level: short
    source: 不耻下问
    scenes: |
      @ chinese-town chinese-official question chinese-farmer
      Kong Yu was a great minister. | 孔圉是一位大官。
      Yet he asked questions wherever he went. | 可他走到哪儿，问到哪儿。
      He even learned from people far below him. | 地位很低的人，他也去请教。
      @ chinese-courtyard chinese-young-man question chinese-old-man
      After his death, he was called the Learned{l er1 n ih0 d}. | 他去世后，得到了“文”的称号。
      "Why him?" a student asked Confucius. | 学生问孔子：“为什么是他？”
      "There was so much he didn't know!" | “他有那么多不懂的事！”
      @ chinese-courtyard chinese-young-man idea chinese-old-man
      "And he was never ashamed to ask." | “可他从不觉得请教别人丢脸。”
      "That is just why," said Confucius. | 孔子说：“这正是原因。”
  - id: teacher-of-one-word
    title: A Teacher of One Word
    translation: 一字之师
    level: short
    source: 一字之师
    scenes: |
      @ snow chinese-monk blossom-tree
      A monk saw plum flowers in the snow. | 一位僧人看见了雪中的梅花。
      He wrote a poem called Early Plum. | 他写了一首诗，叫《早梅》。
      @ chinese-room chinese-monk scroll chinese-scholar
      He took it to his friend Zheng Gu. | 他拿去给朋友郑谷看。
      "Last night, some branches came into flower." | “昨夜数枝开。”
      "Some branches? That is not very early." | “开了好几枝，就不算早了。”
      "Why not say one branch?" | “不如改成‘一枝’吧？”
      @ chinese-room chinese-monk idea blossom-tree chinese-scholar
      Now the poem was perfect. | 这下，诗就完美了。
      The monk bowed to the ground. | 僧人深深地拜了下去。
      "You are my teacher of one word!" | “您是我的一字之师！”
  - id: push-or-knock
    title: Push or Knock?
    translation: 推敲
    level: short
    source: 推敲
    scenes: |
      @ road chinese-monk question donkey
      Jia Dao was making a poem while riding. | 贾岛一边骑驴，一边作诗。
      "A monk pushes the door under the moon." | “僧推月下门。”
      Or should he knock? | 还是用“敲”好呢？
      He pushed and knocked at the air. | 他用手比画着，一会儿推，一会儿敲。
      @ chinese-town chinese-monk donkey chinese-official surprise
      Bump, he rode into Han Yu's guards! | 砰，他撞上了韩愈的卫队！
      "I'm sorry! I was choosing a word." | “对不起！我正在琢磨一个字。”
      @ chinese-town chinese-monk chinese-official idea
      Luckily, Han Yu was a poet, too. | 幸好韩愈也是诗人。
      "Knock is better," he said at last. | 他想了半天说：“‘敲’字好。”
      They rode home together, talking about poems. | 两人一路谈着诗，并排回去了。
  - id: garden-he-never-saw
    title: The Garden He Never Saw
    translation: 目不窥园
    level: short
    source: 目不窥园
    scenes: |
      @ garden chinese-boy book flower chinese-man
      Young Dong Zhongshu never stopped studying. | 少年董仲舒读起书来从不停歇。
      His father built a garden to rest in. | 父亲修了座花园，想让他歇一歇。
      @ garden chinese-girl butterfly flower
      The first year, it had flowers. | 第一年，园里种了花。
      "Come and see!" called his sister. | 姐姐喊：“快来看！”
      "After this page," he said. | 他说：“等我看完这一页。”
      The second year, it had a little hill. | 第二年，园里堆起了假山。
      The third year, everyone came to admire it. | 第三年，大家都来观赏。
      @ chinese-room chinese-boy books chinese-girl question
      "Isn't our garden lovely?" asked his sister. | 姐姐问：“咱家的花园真美吧？”
      "What garden?" said the future great scholar. | 这位未来的大学者问：“什么花园？”
  - id: no-paper-left-in-luoyang
    title: No Paper Left in Luoyang
    translation: 洛阳纸贵
    level: short
    source: 洛阳纸贵
    scenes: |
      @ chinese-town chinese-scholar chinese-official
      Zuo Si{s ah1} wanted to write about three cities. | 左思想写一写三座都城。
      "Him? He is too slow!" people laughed. | 人们笑道：“就他？他太笨了！”
      @ chinese-courtyard chinese-scholar brush scroll
      He left brushes all over his house. | 他在家里到处都放上笔。
      When a good line came, he wrote it. | 一想到好句子，就马上记下来。
      It took him ten years. | 他整整写了十年。
      @ chinese-town chinese-official surprise scroll chinese-woman
      Then people read it, and stopped laughing. | 人们读了以后，再也不笑了。
      Everyone in Luoyang wanted to copy it. | 洛阳城里人人都想抄一份。
      @ chinese-town chinese-official chinese-merchant
      "Paper, please!" | “我要买纸！”
      "Sorry, the price has gone up again!" | “对不起，又涨价啦！”
  - id: pen-of-five-colours
    title: The Pen of Five Colours
    translation: 江郎才尽
    level: short
    source: 江郎才尽
    scenes: |
      @ chinese-room chinese-scholar brush sparkles
      Young Jiang Yan wrote wonderful poems. | 江淹年轻时写的诗好极了。
      They made him rich and famous. | 他因此有了名气，也有了钱。
      Then he stopped working at them. | 后来，他就不再用功了。
      @ night-courtyard chinese-scholar zzz chinese-immortal
      One night, a stranger came in a dream. | 一天夜里，他梦见一个陌生人。
      "You have my pen. I want it back." | “我的笔在你那儿，该还我了。”
      Jiang found a five-coloured pen in his coat. | 江淹从怀里摸出一支五色笔。
      He handed it over. | 他把笔还给了那人。
      @ chinese-room chinese-scholar tears scroll
      Next morning, he sat down to write. | 第二天早上，他坐下来写诗。
      Not one good line would come. | 却一个好句子也写不出来了。
  - id: boy-who-stopped-learning
    title: The Boy Who Stopped Learning
    translation: 伤仲永
    level: short
    source: 伤仲永
    scenes: |
      @ rice-field chinese-boy brush chinese-farmer surprise
      At five, Zhongyong cried for a brush. | 仲永五岁时，哭着要毛笔。
      At once he wrote a fine poem! | 他当场就写出一首好诗！
      @ chinese-town chinese-boy chinese-farmer coin chinese-merchant
      People paid to see the clever child. | 人们花钱来看这个神童。
      His father took him from house to house. | 父亲带着他走东家，串西家。
      "School? We have no time for that!" | “上学？我们可没那工夫！”
      At twelve, his poems were not so good. | 到了十二岁，他的诗就没那么好了。
      @ field chinese-young-man chinese-scholar question
      Years later, a visitor asked about him. | 多年以后，有位客人问起他。
      "Zhongyong? He is just like everyone else now." | “仲永？他现在和普通人一样了。”
  - id: writing-on-banana-leaves
    title: Writing on Banana Leaves
    translation: 怀素书蕉
    level: short
    source: 怀素书蕉
    scenes: |
      @ chinese-courtyard little-monk brush
      Huaisu was a monk who loved writing. | 怀素是个爱写字的和尚。
      Paper cost too much for him. | 纸太贵，他买不起。
      @ garden little-monk idea palm-tree
      So he planted banana trees around the temple. | 于是他在寺院周围种上了芭蕉。
      Their big leaves made fine pages. | 大大的叶子正好当纸。
      Soon he had picked all the old ones. | 很快，老叶子就被他摘光了。
      He did not want to pick the young. | 嫩叶子他又舍不得摘。
      @ garden little-monk brush palm-tree sun
      So he stood outside and wrote on them. | 他就站在树前，直接往叶子上写。
      In time, his words danced like the wind. | 日子久了，他的字像风一样飞舞。
  - id: arrow-and-willow-leaf
    title: The Arrow and the Willow Leaf
    translation: 百步穿杨
    level: short
    source: 百步穿杨
    scenes: |
      @ meadow chinese-archer target chinese-general
      A general hit the target three times. | 一位将军连中三箭。
      "Can you do better?" he asked Yang Youji. | 他问养由基：“你能比我强吗？”
      "That target is too big and too near." | “那个靶子太大，也太近了。”
      @ meadow chinese-archer leaf tree
      Yang painted one willow leaf red. | 养由基把一片柳叶涂成红色。
      He walked back a hundred steps. | 他往后退了一百步。
      The leaf was shaking in the wind. | 叶子在风里抖动。
      Whoosh, his arrow went right through it! | 嗖，箭正好穿过了叶子！
      @ meadow chinese-archer chinese-general surprise
      "Just luck!" said the general. | 将军说：“碰巧罢了！”
      So Yang did it three more times. | 于是养由基又连中了三片。
  - id: song-that-stayed-three-days
    title: The Song That Stayed Three Days
    translation: 余音绕梁
    level: short
    source: 余音绕梁
    scenes: |
      @ chinese-town chinese-woman sack
      Han E{ah1} was travelling far from home. | 韩娥离开家乡，出门远行。
      At the city gate, her food ran out. | 走到城门口，她的干粮吃完了。
      @ chinese-town chinese-woman music chinese-man chinese-girl
      So she sang for her supper. | 她就唱歌来换饭吃。
      Everyone in the street stood still. | 街上的人都站住了。
      Then she thanked them and went away. | 唱完，她道了谢就走了。
      @ chinese-room chinese-man music chinese-girl surprise
      "Listen! Is she still here?" asked a girl. | 一个女孩问：“听！她还在这儿吗？”
      Her song was floating around the roof! | 她的歌声还绕着房梁飘呢！
      It stayed there for three whole days. | 整整三天都没有散去。
