id: european-tales
title: Tales from Across Europe
translation: 欧洲各国故事
collection: european-tales
cover: {color: purple, sprites: [puss-in-boots, glass-slipper]}
stories:
  - id: cinderella
    title: Cinderella
    translation: 灰姑娘
    level: long
    source: ATU 510A
    scenes: |
      @ cottage maid broom woman young-woman
      Cinderella did all the work for her stepmother and two stepsisters. | 灰姑娘替继母和两个姐姐干所有的活儿。
      At night she sat among the ashes, and that was how she got her name. | 晚上她就坐在炉灰旁，名字就是这么来的。
      One day, the prince invited every girl to a dance. | 一天，王子邀请所有的姑娘去参加舞会。
      "Not you," laughed the sisters. "Look at your dress!" | 姐姐们笑道：“你可不行，瞧瞧你的衣服！”
      @ garden maid tears fairy-godmother pumpkin
      When they had gone, she began to cry, and her fairy godmother appeared. | 她们走后，她哭了起来，这时仙女教母出现了。
      "Bring me a pumpkin and six mice," she said. | 教母说：“给我拿一个南瓜和六只老鼠来。”
      With a wave of her wand, they became a golden coach and six horses. | 她一挥魔杖，它们就变成了金马车和六匹骏马。
      @ night-village princess sparkles carriage fairy-godmother
      Another wave, and Cinderella had a silver dress and glass slippers. | 再一挥，灰姑娘穿上了银色的礼服和水晶鞋。
      "Be home by midnight," said the fairy, "for then the magic ends." | 仙女说：“午夜前一定要回来，那时魔法就失效了。”
      @ palace-hall princess prince music clock
      Nobody at the palace knew the lovely stranger. | 王宫里谁也不认识这位美丽的陌生姑娘。
      The prince danced with her all evening, and she forgot the time. | 王子整晚都和她跳舞，她把时间忘了。
      Suddenly, the clock began to strike twelve. | 忽然，十二点的钟声敲响了。
      @ palace prince surprise glass-slipper
      She ran down the steps so fast that she lost one slipper. | 她飞快地跑下台阶，跑掉了一只水晶鞋。
      "I will marry the girl whose foot fits this," said the prince. | 王子说：“谁穿得上这只鞋，我就娶谁。”
      @ cottage maid glass-slipper soldier young-woman
      It was taken to every house in the land. | 水晶鞋被送到全国的每一户人家。
      The sisters pushed and pushed, but their feet were too big. | 两个姐姐使劲往里塞，可她们的脚太大了。
      "May I try?" asked Cinderella. | 灰姑娘问：“我可以试试吗？”
      It fitted perfectly, and she took the other one from her pocket. | 鞋子不大不小正合适，她又从口袋里拿出了另一只。
      @ palace princess heart prince young-woman
      The sisters begged her pardon, and she forgave them with all her heart. | 姐姐们求她原谅，她真心地原谅了她们。
      A few days later, she married the prince. | 几天后，她和王子结了婚。
  - id: puss-in-boots
    title: Puss in Boots
    translation: 穿靴子的猫
    level: long
    source: ATU 545B
    scenes: |
      @ farm young-man puss-in-boots sack
      A miller left his youngest son nothing but a cat. | 磨坊主只给小儿子留下了一只猫。
      "Don't be sad," said the cat. "Just get me a bag and some boots." | 猫说：“别难过，给我一个口袋和一双靴子就行。”
      @ palace-hall puss-in-boots rabbit king
      He caught a fat rabbit and took it to the king. | 他捉了一只肥兔子，送给国王。
      "A present from my master, the Lord of Carabas," he said with a bow{b aw1}. | 他鞠了一躬说：“这是我的主人卡拉巴斯侯爵的礼物。”
      Every week he brought something more. | 此后每个星期，他都送来点儿东西。
      @ river young-man puss-in-boots carriage king
      One day, he told his master to swim in the river, and he hid his clothes. | 一天，他让主人下河洗澡，把他的衣服藏了起来。
      "Help!" he cried, as the king drove by. "Thieves have robbed my lord!" | 国王的马车经过时，他大喊：“救命！侯爵遇上强盗了！”
      The king lent the young man a fine suit and a seat beside the princess. | 国王借给年轻人一套华服，还让他坐在公主身边。
      @ field puss-in-boots farmer wheat
      The cat ran ahead and spoke to the workers in the fields. | 猫跑在前面，对田里干活的人交代了一番。
      So whenever the king asked, "Whose land is this?" they all gave the same answer. | 所以每当国王问“这是谁的地”，他们的回答都一样。
      "It belongs to the Lord of Carabas!" | “卡拉巴斯侯爵的！”
      @ palace-hall puss-in-boots surprise lion
      The land really belonged to a wicked giant, and the cat went to his castle. | 这些地其实属于一个凶恶的巨人，猫来到了他的城堡。
      "I hear that you can turn into any animal," he said. | 他说：“听说您能变成任何动物。”
      The giant became a lion, and the cat jumped onto the cupboard. | 巨人变成一头狮子，猫吓得跳上了柜子。
      @ palace-hall puss-in-boots mouse
      "Wonderful! But I'm sure that you can't be something small, like a mouse." | “了不起！不过您肯定变不了老鼠那样的小东西。”
      "Can't I?" said the giant, and that was the last thing he ever said. | “变不了？”这成了巨人说的最后一句话。
      @ palace puss-in-boots young-man princess king
      "Welcome to my master's castle!" said the cat, licking his lips. | 猫舔舔嘴唇说：“欢迎光临我主人的城堡！”
      The miller's son married the princess, and the cat only chased mice for fun. | 磨坊主的儿子娶了公主，猫从此捉老鼠只是为了好玩。
  - id: beauty-and-beast
    title: Beauty and the Beast
    translation: 美女与野兽
    level: long
    source: ATU 425C
    scenes: |
      @ garden merchant rose beast anger
      A merchant, lost in a storm, found shelter in an empty castle. | 一个商人在风雪中迷了路，躲进一座空无一人的城堡。
      In the morning, he picked a rose for his daughter, Beauty. | 早上，他为女儿贝儿摘了一朵玫瑰。
      "I fed you, and you steal my roses!" roared a terrible Beast. | 一头可怕的野兽吼道：“我招待你，你却偷我的玫瑰！”
      "You must come back and stay here, unless your daughter will." | “你必须回来留在这儿，除非你的女儿愿意替你。”
      @ road young-woman merchant tears horse
      "The rose was for me," said Beauty, "so I will go." | 贝儿说：“玫瑰是为我摘的，我去。”
      Her father could not stop her. | 父亲怎么也拦不住她。
      @ palace-hall young-woman books beast
      To her surprise, the Beast gave her a lovely room, full of books. | 没想到，野兽给了她一个漂亮的房间，里面摆满了书。
      Every evening they talked, and she began to look forward to it. | 他们每晚都聊天，她渐渐盼着这个时刻了。
      But every evening he asked, "Will you marry me?" and she said no. | 可他每晚都问：“你愿意嫁给我吗？”她总说不。
      @ palace-hall young-woman tears mirror beast
      One day, she saw in a magic mirror that her father was ill. | 一天，她从魔镜里看见父亲病了。
      "Go to him," said the Beast, "but please come back in a week." | 野兽说：“去看他吧，不过请在一个星期后回来。”
      "I cannot live without you." | “没有你，我活不下去。”
      @ night-cottage young-woman zzz merchant
      Her father soon got better, and her sisters begged her to stay longer. | 父亲很快好了起来，姐姐们又求她多住几天。
      On the tenth night, she dreamed that the Beast was lying in the garden. | 第十天夜里，她梦见野兽倒在花园里。
      @ garden young-woman tears beast zzz
      She hurried back and found him among the roses, hardly breathing. | 她赶回去，在玫瑰丛中找到了奄奄一息的他。
      "Don't die!" she cried. "You have the kindest heart in the world, and I love you." | 她哭道：“别死！你有世上最善良的心，我爱你。”
      @ palace young-woman surprise prince sparkles
      The castle filled with light, and a prince stood before her. | 城堡顿时一片光明，一位王子站在她面前。
      "But where is my Beast?" she asked. | 她问：“可我的野兽呢？”
      "Here," he said. "I was under a spell until someone loved me as I was." | 他说：“就是我。只有有人爱上那样的我，魔法才会解除。”
  - id: diamonds-and-toads
    title: Diamonds and Toads
    translation: 钻石和蛤蟆
    level: medium
    source: Perrault, The Fairies
    scenes: |
      @ forest maid pitcher old-woman well
      A kind girl was getting water when an old woman came. | 一个善良的姑娘正在打水，来了一位老婆婆。
      "May I have a drink?" | “能给我喝一口吗？”
      "Of course," she said, and held the jug for her. | “当然。”姑娘说着，替她托住水罐。
      The woman was a fairy, and she gave her a gift. | 老婆婆是位仙女，她送给姑娘一份礼物。
      @ cottage maid gem rose woman
      "Sorry I'm late, Mother," said the girl at home. | 姑娘回到家说：“妈妈，对不起，我回来晚了。”
      Out of her mouth fell roses and diamonds! | 她的嘴里竟掉出了玫瑰和钻石！
      Her mother sent her rude sister to the well at once. | 妈妈立刻让她那没礼貌的姐姐也去井边。
      @ forest young-woman anger fairy well
      This time, the fairy was dressed as a fine lady. | 这一回，仙女扮成了一位贵妇人。
      "Get your own water!" said the sister. | 姐姐说：“要喝自己打去！”
      @ cottage young-woman toad snake woman
      "Well?" asked her mother. | 妈妈问：“怎么样？”
      "Well, what?" she said, and out jumped toads and snakes! | “什么怎么样？”她一开口，蛤蟆和蛇就蹦了出来！
      @ forest maid gem prince heart
      The angry mother chased the kind girl away. | 妈妈气得把善良的姑娘赶了出去。
      But a prince met her and loved every word she said. | 一位王子遇见了她，她说的每句话他都喜欢。
  - id: drakestail
    title: Drakestail
    translation: 小公鸭讨债
    level: long
    source: Lang, Drakestail
    scenes: |
      @ road duck purse
      Drakestail was a small duck who was good at saving money. | 小公鸭个子不大，却很会攒钱。
      He even lent some to the king, but the king never paid it back. | 他甚至借钱给国王，国王却一直不还。
      So off he went, singing, "Quack, quack, quack! I want my money back!" | 他就出发了，边走边唱：“嘎，嘎，嘎！快把钱还我吧！”
      @ road duck fox ladder
      On the way, he met his friend Fox, who wanted to come, too. | 路上，他遇见了朋友狐狸，狐狸也想去。
      "Make yourself small and jump down my throat," said Drakestail. "I'll carry you." | 小公鸭说：“你变小，跳进我的喉咙里，我带着你。”
      He did the same for his friends Ladder, River and the Bees. | 他又这样带上了朋友梯子、小河和蜜蜂们。
      @ palace duck soldier king
      The king had spent all the money long ago. | 国王早就把钱花光了。
      "Put him in with the turkeys," he said. | 他说：“把他关到火鸡那儿去。”
      @ farm duck fox turkey surprise
      The big birds rushed at him. | 那些大鸟朝他冲了过来。
      "Fox, Fox, come out, or I'm lost!" he cried, and Fox chased them all away. | 他大叫：“狐狸快出来，不然我就完了！”狐狸把它们全赶跑了。
      @ garden duck ladder well
      "Throw him down the well!" said the king. | 国王说：“把他扔到井里去！”
      But Ladder came out, and up he climbed, still singing. | 梯子出来了，他爬上来，嘴里还在唱。
      "Throw him in the fire!" | “把他扔到火里去！”
      But River came out and washed the fire away. | 小河出来了，把火冲得干干净净。
      @ palace-hall duck bee king surprise
      "Bring him here, and I'll sit on him!" shouted the king. | 国王大吼：“把他带来，我要一屁股坐扁他！”
      Then out came the Bees. | 这时，蜜蜂们出来了。
      The king and all his men jumped out of the windows and never came back. | 国王和大臣们全从窗口跳了出去，再也没回来。
      @ palace-hall duck crown throne man
      Drakestail found no money, so he sat down on the throne to rest. | 小公鸭没找到钱，就坐在王座上歇一歇。
      "At least this one knows how to save," said the people, and they made him king. | 百姓们说：“至少这一位懂得节省。”就让他当了国王。
  - id: bruin-and-honey
    title: The Bear and the Honey Log
    translation: 熊和蜂蜜木头
    level: medium
    source: Reynard the Fox, Bruin and the Honey
    scenes: |
      @ palace-hall lion bear
      King Lion sent Bruin the bear to fetch Reynard the fox. | 狮王派棕熊布伦去把列那狐带来。
      "Be careful," he said. "He is full of tricks." | 他说：“小心点儿，他诡计多端。”
      "Nobody can trick me," said Bruin. | 布伦说：“谁也骗不了我。”
      @ forest bear fox honey
      "I'd love to come," sighed Reynard, "but I feel sick." | 列那叹着气说：“我很想去，可我不舒服。”
      "I've had nothing to eat but honey." | “我没别的可吃，光吃蜂蜜了。”
      "Honey?" cried Bruin. "Where?" | 布伦叫道：“蜂蜜？在哪儿？”
      @ farm bear log fox
      Reynard led him to a big log, held open with wedges. | 列那把他领到一根用楔子撑开的大木头前。
      "It's deep inside. Don't eat too much!" | “在最里面，别吃太多哟！”
      Bruin pushed in his nose and both paws. | 布伦把鼻子和两只前爪都伸了进去。
      Then Reynard pulled out the wedges. Snap! | 列那把楔子一拔。啪！
      @ farm bear tears log farmer
      "Is it sweet?" he called, as the villagers came running. | 村民们跑来了，列那还在喊：“甜不甜呀？”
      Bruin pulled free just in time and jumped into the river. | 布伦好不容易挣脱出来，跳进了河里。
      @ palace-hall lion question bear dizzy
      He came back with no honey, no fox and a sore nose. | 他回来时，没有蜂蜜，没有狐狸，只有一个肿鼻子。
  - id: half-chick
    title: The Half-Chick
    translation: 半只小鸡
    level: long
    source: Lang, The Half-Chick
    scenes: |
      @ farm half-chick hen
      A hen in Spain had a very strange chick. | 西班牙有只母鸡，孵出一只很奇怪的小鸡。
      He had one eye, one wing and one leg, so she called him Half-Chick. | 他只有一只眼睛、一只翅膀和一条腿，妈妈叫他“半只小鸡”。
      "This farm is too boring for me," he said. "I'm going to see the king." | 他说：“这个农场太没意思了，我要去见国王。”
      "Be kind to everyone you meet," called his mother, but he had hopped away. | 妈妈喊：“对谁都要和气呀！”可他已经跳远了。
      @ river half-chick reeds
      Soon he came to a stream that was full of weeds. | 不久，他来到一条被水草堵住的小溪边。
      "Please pull them out," said the water. "I can't move." | 溪水说：“请把它们拔掉吧，我流不动了。”
      "I have no time," said Half-Chick. "I'm going to see the king." | 半只小鸡说：“没空，我要去见国王。”
      @ forest half-chick fire tree wind
      Next he passed a little fire that was going out. | 接着，他经过一堆快要熄灭的火。
      "Please give me a few sticks," it said, but he hopped on. | 火说：“请给我添几根柴吧。”他却跳走了。
      Then he heard the wind, caught in a tree, and he did not help him either. | 后来他听见风被缠在了树上，也没有帮忙。
      @ palace half-chick surprise cook pot
      At the palace, the cook saw him from the window. | 到了王宫，厨师从窗口看见了他。
      "Just what I need for the king's soup!" he said, and dropped him in the pot. | “正好给国王做汤！”他说着就把小鸡丢进了锅里。
      @ cottage half-chick tears pot fire
      "Water, don't wet me!" cried Half-Chick. | 半只小鸡叫道：“水啊，别淹我！”
      "You had no time for me," said the water. | 水说：“你那时可没空理我。”
      "Fire, don't burn me!" | “火啊，别烧我！”
      "You had no time for me," said the fire. | 火说：“你那时可没空理我。”
      @ village half-chick tower wind
      The cook did not like the look of him and threw him out. | 厨师嫌他样子难看，把他扔了出去。
      The wind caught him and set him on top of the tallest tower. | 风卷起他，把他放在了最高的塔顶上。
      He stands there still, on one leg, showing which way the wind blows. | 他至今还单腿站在那儿，给人们指示风向。
  - id: pied-piper
    title: The Pied Piper
    translation: 花衣吹笛人
    level: long
    source: Grimm German Legends, The Children of Hamelin
    scenes: |
      @ market piper rat rat judge
      The town of Hamelin was full of rats. | 哈梅林城里到处是老鼠。
      They ate the cheese, fought the cats and made nests in people's hats. | 它们偷吃奶酪，跟猫打架，还在人们的帽子里做窝。
      One day, a stranger came, in a coat of many colours. | 一天，来了一个穿花衣服的陌生人。
      "I can take them away for a thousand gold coins," he said. | 他说：“给我一千个金币，我就把它们带走。”
      "We'd give you fifty thousand!" said the mayor. | 市长说：“五万个都行！”
      @ village piper music rat rat
      The man stepped into the street and began to play his pipe. | 那人走到街上，吹起了笛子。
      Out came big rats, small rats, brown rats and grey rats. | 大老鼠、小老鼠、棕老鼠、灰老鼠，全都出来了。
      @ river piper rat rat
      They followed him to the river, and the water carried them all away. | 它们跟着他来到河边，全被河水冲走了。
      The people rang the bells for joy. | 人们高兴得敲起了钟。
      @ market piper anger judge coin
      "Now, my thousand coins, please," said the piper. | 吹笛人说：“现在，请付我一千个金币。”
      "For one little tune?" said the mayor. "Take fifty. The rats can't come back." | 市长说：“就吹一支小曲？拿五十个吧，反正老鼠回不来了。”
      "A promise is a promise," said the piper. "I know another tune." | 吹笛人说：“说话要算数，我还会吹另一支曲子。”
      @ village piper music girl boy
      This one was softer and sweeter. | 这一支更轻柔，更甜美。
      Out came all the children, laughing and dancing. | 孩子们全都笑着、跳着跑了出来。
      Their parents called and called, but they did not hear. | 父母们喊了又喊，他们却听不见。
      @ mountain piper door girl little-boy
      A door opened in the mountain, and they followed him inside. | 山上开了一扇门，他们跟着他走了进去。
      Only one boy, who had a bad leg, was too slow. | 只有一个腿脚不便的男孩没赶上。
      "The music told of a land where everything was new and beautiful," he said. | 他说：“笛声里有一个地方，那儿的一切都又新又美。”
      @ village judge tears woman tears
      The mayor sent gold north, south, east and west, but nobody found the piper. | 市长派人带着金子四处寻找，却再也没找到吹笛人。
      Since then, the people of Hamelin have always kept their promises. | 从那以后，哈梅林人说话总是算数的。
  - id: william-tell
    title: William Tell
    translation: 威廉·退尔
    level: long
    source: Swiss legend, William Tell
    scenes: |
      @ market hunter little-boy top-hat soldier
      Long ago, a cruel governor called Gessler ruled the Swiss mountains. | 很久以前，残暴的总督盖斯勒统治着瑞士的山区。
      He put his hat on a pole in the market. | 他把自己的帽子挂在集市的一根杆子上。
      Everyone who passed had to bow{b aw1} to it. | 每个路过的人都必须向它鞠躬。
      But William Tell, the hunter, walked straight by with his little son. | 猎人威廉·退尔却带着小儿子径直走了过去。
      @ market hunter judge anger soldier
      "Why don't you bow{b aw1}?" asked Gessler. | 盖斯勒问：“你为什么不鞠躬？”
      "It's only a hat," said Tell. | 退尔说：“那不过是顶帽子。”
      "I hear that you shoot well," said the governor, with a cold smile. | 总督冷笑着说：“听说你箭法很好。”
      "Shoot an apple off your son's head, and you may both go free." | “射中你儿子头上的苹果，就放你们俩走。”
      @ market hunter bow little-boy apple
      Tell begged him to choose any other punishment, but he would not. | 退尔求他换一种惩罚，他就是不肯。
      The boy walked to a tree and stood very straight. | 男孩走到一棵树下，站得笔直。
      "I'm not afraid, Father," he called. "You never miss." | 他喊：“爸爸，我不怕，你从来不会射偏。”
      Tell took out two arrows, and the whole market was silent. | 退尔抽出两支箭，整个集市鸦雀无声。
      @ market hunter little-boy heart judge
      The arrow flew, and the apple fell in two halves! | 箭飞了出去，苹果裂成两半落了下来！
      "What was the second arrow for?" asked Gessler. | 盖斯勒问：“第二支箭是做什么用的？”
      "For you, if I had hurt my boy." | “要是伤了我的孩子，它就是给你的。”
      @ stormy-sea hunter judge surprise soldier
      The angry governor put him in a boat to take him to prison. | 总督大怒，把他押上船送往监狱。
      But a storm came, and only Tell knew how to steer. | 这时起了风暴，只有退尔会掌舵。
      They untied him, and he steered to a rock and jumped ashore. | 他们给他松了绑，他把船驶近一块岩石，纵身跳上了岸。
      @ mountain hunter little-boy farmer flag
      His courage spread from village to village. | 他的勇气传遍了一个又一个村庄。
      Soon the Swiss people rose up together and won their freedom. | 不久，瑞士人民一同奋起，赢得了自由。
  - id: boy-and-dike
    title: The Boy Who Held Back the Sea
    translation: 堵住大海的男孩
    level: medium
    source: Dodge, The Hero of Haarlem
    scenes: |
      @ field boy wall wave
      In Holland, great walls called dikes keep out the sea. | 在荷兰，人们用高高的堤坝挡住海水。
      One evening, a boy was walking home beside one. | 一天傍晚，一个男孩沿着堤坝往家走。
      He heard water dripping and saw a tiny hole. | 他听见滴水声，发现了一个小洞。
      He knew that a tiny hole soon becomes a big one. | 他知道，小洞很快就会变成大洞。
      @ field boy surprise wall water-drop
      So he pushed his finger in, and the water stopped. | 他把手指塞进去，水止住了。
      "Help!" he shouted, but nobody heard. | 他大喊：“来人哪！”可是没人听见。
      @ night-pond boy tears wall
      Night came, and his arm grew as cold as ice. | 天黑了，他的胳膊冻得像冰一样。
      He thought of his warm bed. | 他想起了自己暖和的床。
      Then he thought of all the sleeping people, and he stayed. | 他又想起所有熟睡的人，便留了下来。
      @ field boy wall man
      At sunrise, a man came along the dike. | 太阳升起时，一个人沿着堤坝走来。
      "What are you doing there?" he asked. | 他问：“你在那儿干什么？”
      "I'm holding back the sea," whispered the boy. | 男孩轻声说：“我在挡住大海。”
      @ village boy woman heart farmer
      The village mended the wall and carried him home, a hero. | 村民们修好堤坝，把这位小英雄抬回了家。
  - id: lady-of-stavoren
    title: The Most Precious Thing
    translation: 世上最宝贵的东西
    level: long
    source: Dutch legend, The Lady of Stavoren
    scenes: |
      @ beach queen ship fisherman
      In a Dutch town by the sea lived a very rich and very proud lady. | 荷兰海边的一座城里，住着一位非常富有、非常骄傲的夫人。
      "Sail away," she told her captain, "and bring me the most precious thing in the world." | 她对船长说：“出海去，把世上最宝贵的东西给我带回来。”
      @ market fisherman gem wheat
      He looked at gold, silk and jewels, but she had all those already. | 他看过金子、丝绸和珠宝，可这些她都有了。
      Then, in a far port, he saw a barn full of beautiful wheat. | 后来在一个遥远的港口，他看见满满一仓上好的小麦。
      "What could be more precious than bread?" he thought. | 他想：“还有什么比面包更宝贵呢？”
      @ beach queen anger sack fisherman
      The whole town came to see the ship come home. | 全城的人都来看船归港。
      "Wheat?" screamed the lady. "Throw it into the sea!" | 夫人尖叫：“小麦？给我倒进海里！”
      "Please give it to us," begged the poor people, but she would not. | 穷人们哀求：“请给我们吧。”她就是不肯。
      @ beach queen ring old-man
      "One day, you will be hungry yourself," said an old man. | 一位老人说：“总有一天，你自己也会挨饿的。”
      She laughed and threw her ring into the waves. | 她大笑着，把戒指扔进了波浪里。
      "I will be poor on the day that ring comes back!" | “除非这枚戒指自己回来，不然我才不会变穷！”
      @ palace-hall queen surprise fish ring
      A few days later, she had fish for dinner. | 几天后，她晚餐吃鱼。
      She cut it open, and there was her ring. | 她切开鱼，里面正是她的戒指。
      That same night, she heard that all her ships were lost in a storm. | 当天夜里，她就听说自己的船全在风暴中沉没了。
      @ beach queen tears reeds
      Sand gathered where the wheat had fallen, and no ship could reach the town. | 倒麦子的地方积起了沙洲，船再也进不了港。
      Soon the lady was going from door to door, asking for a piece of bread. | 不久，夫人就挨家挨户地讨面包了。
      At last she knew what the most precious thing was. | 她终于知道什么是最宝贵的东西了。
  - id: wawel-dragon
    title: The Shoemaker and the Dragon
    translation: 小鞋匠和恶龙
    level: medium
    source: Polish legend, The Wawel Dragon
    scenes: |
      @ cave winged-dragon fire sheep
      A dragon lived in a cave under the king's castle. | 国王的城堡下有个山洞，里面住着一条恶龙。
      Every day, it ate the people's sheep and cows. | 它每天都吃百姓的牛羊。
      Many knights fought it, and all of them failed. | 许多骑士去跟它搏斗，全都失败了。
      @ palace-hall boy shoe king
      "Let me try," said a shoemaker's boy. | 一个小鞋匠说：“让我试试。”
      "But you have no sword," said the king. | 国王说：“可你没有剑呀。”
      "I have a needle." | “我有针。”
      @ night-village boy needle sheep
      He filled a sheepskin with hot, burning powder. | 他在一张羊皮里装满了火辣辣的硫黄。
      He sewed it up and left it outside the cave. | 他把羊皮缝好，放在洞口。
      @ river winged-dragon surprise sheep
      The dragon swallowed it in one bite. | 恶龙一口就吞了下去。
      Its stomach began to burn, so it ran to the river. | 它的肚子烧了起来，赶紧跑到河边。
      It drank and drank, and grew rounder and rounder. | 它喝呀喝，肚子越来越圆。
      Then, bang! It burst like a balloon. | 突然，砰！它像气球一样炸开了。
      @ palace boy princess king boot
      The city was saved, and everyone wanted the boy's shoes. | 城市得救了，人人都想穿小鞋匠做的鞋。
  - id: befana
    title: Old Befana
    translation: 贝法娜奶奶
    level: medium
    source: Italian legend, La Befana
    scenes: |
      @ snow old-woman broom star
      Old Befana swept her house from morning to night. | 贝法娜奶奶从早到晚都在扫屋子。
      One winter evening, three kings stopped at her door. | 一个冬天的傍晚，三位国王停在她家门前。
      @ night-village old-woman king arab-king camel
      "We are following that star to a wonderful baby," they said. | 他们说：“我们正跟着那颗星，去看一个神奇的婴儿。”
      "Will you come with us?" | “你要一起去吗？”
      "Oh, no," she said. "I have too much sweeping to do." | 她说：“不了，我还有好多地要扫呢。”
      @ night-cottage old-woman basket cookie
      But when they had gone, she could not stop thinking. | 可他们走后，她心里总也放不下。
      She filled a basket with cakes and toys. | 她装了一篮子点心和玩具。
      She took her broom, too, to help the baby's mother. | 她还带上扫帚，想帮帮孩子的妈妈。
      @ night-sky old-woman broom star
      She ran so fast that the broom lifted her into the sky. | 她跑得太快，扫帚竟带着她飞上了天。
      But she never found the kings. | 可她始终没找到那三位国王。
      @ night-cottage old-woman gift little-girl zzz
      Every January, she still flies over Italy, looking. | 每年一月，她还在意大利上空飞着寻找。
      She leaves a present for every sleeping child. | 她给每个熟睡的孩子都留一份礼物。
      "This may be the one," she thinks. | 她想：“也许就是这一个呢。”
  - id: wolf-of-gubbio
    title: The Wolf Who Made Peace
    translation: 讲和的狼
    level: medium
    source: Little Flowers of Saint Francis, The Wolf of Gubbio
    scenes: |
      @ village wolf anger farmer sheep
      A fierce wolf lived outside a town in Italy. | 意大利的一座小城外，住着一只凶猛的狼。
      People were afraid to go through the gates. | 人们都不敢出城门。
      "I'll talk to him," said a gentle man called Francis. | 有个和善的人叫方济各，他说：“我去跟他谈谈。”
      @ forest poor-man wolf
      He took no stick and no sword. | 他没带棍子，也没带剑。
      The wolf ran at him with open jaws. | 狼张着大嘴朝他扑来。
      "Come here, Brother Wolf," said Francis, and the wolf stopped. | 方济各说：“过来，狼兄弟。”狼停住了。
      "You have done bad things, but I know that you were hungry." | “你做了坏事，可我知道你是因为饿。”
      "If the people feed you, will you hurt nobody?" | “如果大家给你吃的，你能不再伤人吗？”
      @ market poor-man wolf heart woman
      The wolf put his paw in the man's hand. | 狼把爪子放在了他的手心里。
      They walked into town, and the people promised, too. | 他们一起走进城，人们也许下了诺言。
      @ village wolf bread girl dog
      After that, he went from door to door for dinner. | 从此，狼挨家挨户去吃饭。
      Not even the dogs barked at him. | 连狗都不冲他叫。
      When he died of old age, the whole town cried. | 他老死的时候，全城的人都哭了。
  - id: bell-of-atri
    title: The Bell of Justice
    translation: 公道钟
    level: medium
    source: Baldwin, The Bell of Atri
    scenes: |
      @ market king bell rope
      A king hung a bell in the market of Atri. | 国王在阿特里城的集市上挂了一口钟。
      "If anyone is treated unfairly, let him ring it," he said. | 他说：“谁受了委屈，就来敲它。”
      After many years, the rope wore out. | 许多年后，钟绳磨断了。
      So someone tied on a long green vine. | 有人就接上了一根长长的青藤。
      @ farm knight anger horse tears
      Near the town lived a knight who loved only money. | 城外住着一个只爱钱的骑士。
      His old horse had once saved his life. | 他的老马曾救过他的命。
      But hay cost money, so he sent the horse away. | 可干草要花钱，他就把马赶了出去。
      @ market horse bell music
      The hungry horse saw the green leaves and pulled. | 饥饿的老马看见绿叶，张嘴一扯。
      Ding, dong! Everyone came running. | 叮，当！大家都跑来了。
      @ market horse judge knight
      "He has rung the bell," said the judge, "and he's right." | 法官说：“他敲了钟，而且敲得有理。”
      "He served you when he was young." | “他年轻时为你效力。”
      "Now you must care for him when he is old." | “现在他老了，你就得照顾他。”
      @ meadow horse heart haystack
      So the horse had a warm stable all his days. | 从此，老马一直住在暖和的马厩里。
  - id: twelve-months
    title: The Twelve Months
    translation: 十二个月
    level: long
    source: Nemcova, The Twelve Months
    scenes: |
      @ cottage russian-girl woman young-woman
      Marushka lived with a stepmother and stepsister who gave her no peace. | 玛鲁什卡和继母、姐姐住在一起，她们总是为难她。
      One January day, her sister said, "Go and pick me some violets." | 一月里的一天，姐姐说：“去给我采些紫罗兰。”
      "But they don't grow in the snow!" | “可雪地里不长紫罗兰呀！”
      "Don't come back without them," said her stepmother, and locked the door. | “采不到就别回来。”继母说完锁上了门。
      @ snow russian-girl fire father-frost young-man
      High on the mountain, she saw twelve men around a fire. | 她在高山上看见十二个人围着一堆篝火。
      Three were old, three were grown, three were young and three were boys. | 三个老人，三个中年人，三个青年，还有三个少年。
      They were the twelve months. | 他们就是十二个月。
      "Please may I warm my hands?" she asked, and she told them her trouble. | 她问：“我可以烤烤手吗？”又把难处告诉了他们。
      @ meadow russian-girl hyacinth boy father-frost
      Old January handed his stick to young March. | 年老的一月把手杖交给了年少的三月。
      The fire jumped up, the snow melted, and the grass was blue with violets. | 火苗一蹿，雪化了，草地上开满了紫罗兰。
      She thanked them and ran home. | 她道了谢，跑回家去。
      @ meadow russian-girl strawberry apple-tree man
      Next day, her sister wanted strawberries, and June made it summer. | 第二天，姐姐要草莓，六月就变出了夏天。
      The day after, she wanted apples, and September let Marushka take two. | 第三天，姐姐要苹果，九月让玛鲁什卡摘了两个。
      "Only two?" cried her sister. "I'll go myself!" | 姐姐叫道：“才两个？我自己去！”
      @ snow young-woman anger fire father-frost
      She pushed up to the fire without a word. | 她一声招呼也不打，就挤到了火边。
      "What are you looking for?" asked January. | 一月问：“你来找什么？”
      "That's none of your business, old man!" | “不关你的事，老头儿！”
      January frowned, and the snow began to fall, thick and fast. | 一月皱起眉头，大雪铺天盖地地落了下来。
      She lost her way, and so did her mother, who came to look for her. | 她迷了路，出来找她的母亲也迷了路。
      @ garden russian-girl heart house flower
      Marushka kept the little house, and every month was kind to her garden. | 玛鲁什卡守着小屋，每个月都格外关照她的花园。
  - id: long-broad-and-sharp-eyes
    title: Long, Broad and Sharp-Eyes
    translation: 高个子、大肚子和千里眼
    level: long
    source: Erben, Long Broad and Sharpsight
    scenes: |
      @ road prince traveller cook hunter
      A prince set out to save a princess from a wizard's iron castle. | 一位王子出发去巫师的铁城堡救公主。
      On the way, three men asked to join him. | 路上，有三个人要求跟他同行。
      Long could stretch higher than the clouds. | 高个子能把身子伸到云彩上面。
      Broad could grow as wide as a mountain. | 大肚子能胀得像山一样宽。
      Sharp-Eyes could see through anything, and his stare could break rocks. | 千里眼什么都看得穿，目光还能把石头瞪碎。
      @ palace-hall prince wizard princess
      The wizard wore three iron rings around his waist. | 巫师的腰上箍着三道铁箍。
      "Keep her in this room for three nights, and she is free," he said. | 他说：“看住她三夜，不让她离开这间屋子，她就自由了。”
      "If you fail, you will all be stone." | “要是做不到，你们都得变成石头。”
      @ forest traveller hunter tree chestnut
      They tried to stay awake, but at dawn she was gone. | 他们强撑着不睡，可天快亮时，公主不见了。
      "She's an acorn on an oak, a hundred miles away," said Sharp-Eyes. | 千里眼说：“她变成了一百里外橡树上的一颗橡子。”
      Long got there in ten steps and brought her back. | 高个子十步就到了，把她带了回来。
      Crack went one of the wizard's rings. | 啪，巫师的一道铁箍断了。
      @ mountain traveller hunter rock gem
      The second night, she was a jewel inside a rock. | 第二夜，她变成了岩石里的一颗宝石。
      Sharp-Eyes stared at it until it broke, and crack went the second ring. | 千里眼把岩石瞪碎了，啪，第二道铁箍也断了。
      @ beach traveller cook shell ring
      The third night, she was a gold ring at the bottom of the sea. | 第三夜，她变成了海底的一枚金戒指。
      Even Long could not reach it, so Broad drank half the sea. | 连高个子也够不着，大肚子就喝掉了半个海。
      The sun was rising, and they were still far away. | 太阳就要出来了，他们离城堡还远着呢。
      Long threw the ring in through the window, just as the wizard opened the door. | 巫师开门的那一刻，高个子把戒指从窗口扔了进去。
      @ palace prince heart princess flying-crow
      There stood the princess! | 公主好好地站在那儿！
      The last iron ring broke, and the wizard flew off as a crow. | 最后一道铁箍断了，巫师变成乌鸦飞走了。
      The three friends would not stay, for other people needed their help. | 三个朋友不肯留下，因为还有别人需要他们帮忙。
  - id: owls-and-monkeys
    title: Baking Owls and Monkeys
    translation: 烤猫头鹰和猴子
    level: medium
    source: Till Eulenspiegel, Baking Owls and Monkeys
    scenes: |
      @ workshop piper cook bread
      Till the joker got a job with a baker. | 爱开玩笑的梯尔在面包师那儿找了份活。
      "What shall I bake tonight?" he asked. | 他问：“今晚我烤什么？”
      "What a silly question!" said the baker. "Bake owls and monkeys!" | 面包师说：“这还用问！烤猫头鹰和猴子吧！”
      Then he went to bed. | 说完他就去睡了。
      @ night-cottage piper owl monkey
      Till always did exactly what he was told. | 梯尔一向是人家怎么说，他就怎么做。
      All night, he made owls and monkeys out of dough. | 他整夜都在用面团捏猫头鹰和猴子。
      @ workshop piper cook anger owl
      In the morning, there was not one loaf in the shop. | 早上，店里一个普通的面包也没有。
      "Nobody will buy these!" shouted the baker. | 面包师大吼：“这些东西谁会买！”
      "Pay for my flour, and take them away!" | “赔我的面粉，把它们拿走！”
      @ market piper basket girl boy
      Till paid and carried them to the market. | 梯尔付了钱，把它们拿到集市上。
      It was a holiday, and every child wanted one. | 那天正好过节，每个孩子都想要一个。
      He sold them all for three times the price of bread. | 他全卖光了，价钱是面包的三倍。
      @ road piper purse cook surprise
      The baker came running for his share, but Till was gone. | 面包师跑来要分钱，梯尔早就走了。
  - id: horse-on-steeple
    title: The Horse on the Church Tower
    translation: 塔尖上的马
    level: medium
    source: Baron Munchausen, The Horse on the Steeple
    scenes: |
      @ snow soldier horse
      I am Baron Munchausen, and I never tell lies. | 我是敏希豪森男爵，我从来不说谎。
      One winter, I was riding through deep snow. | 有一年冬天，我骑马走在深深的雪地里。
      Night came, and I could not see a single house. | 天黑了，我一座房子也看不见。
      @ snow soldier zzz horse stump
      So I tied my horse to a little post and slept. | 我就把马拴在一根小桩子上，睡着了。
      @ village soldier surprise house
      When I woke, I was lying in a village street! | 醒来时，我竟躺在一个村子的街上！
      My horse was nowhere to be seen. | 我的马不见了。
      Then I heard him calling from above. | 这时，我听见他在头顶上叫。
      @ village soldier tower horse surprise
      He was hanging from the top of the church tower! | 他正挂在教堂的塔尖上！
      You see, the snow had covered the whole village. | 要知道，大雪把整个村子都埋住了。
      My little post was really the tip of the tower. | 那根小桩子其实是塔尖。
      In the night, the snow had melted and let me down gently. | 夜里雪化了，我就轻轻地落到了地上。
      @ road soldier horse
      I shot through the rope, caught my horse, and rode on. | 我一枪打断缰绳，接住我的马，继续赶路了。
  - id: frozen-horn
    title: The Frozen Music
    translation: 冻住的音乐
    level: medium
    source: Baron Munchausen, The Frozen Horn
    scenes: |
      @ snow soldier carriage horn man
      I, Baron Munchausen, was once travelling on a very cold day. | 我，敏希豪森男爵，有一回在大冷天里赶路。
      Our coach came to a narrow road. | 我们的马车来到一条窄路上。
      "Blow your horn," I told the driver, "or we'll hit someone." | 我对车夫说：“吹号，不然要撞上别人了。”
      He blew until he was purple, but no sound came out. | 他吹得脸都紫了，却没有一点儿声音。
      @ snow soldier carriage carriage
      Sure enough, another coach came towards us. | 果然，对面来了一辆马车。
      I had to pick ours up and jump over it. | 我只好扛起我们的车，从它上面跳了过去。
      Then I went back for the horses. | 然后我又回去扛马。
      @ night-cottage soldier man horn fire
      That evening, we stopped at an inn. | 晚上，我们住进一家旅店。
      The driver hung his horn by the fire. | 车夫把号挂在火炉边。
      @ night-cottage soldier surprise horn music
      Suddenly, it began to play all by itself! | 忽然，号自己响了起来！
      The tunes had frozen inside, and now they were melting. | 原来曲子都冻在里面了，现在正在化开。
      We had music all through dinner, and every word is true. | 我们整顿晚饭都有音乐听，这话句句是真的。
  - id: cherry-tree-deer
    title: The Deer with the Cherry Tree
    translation: 头上长樱桃树的鹿
    level: medium
    source: Baron Munchausen, The Stag and the Cherry Tree
    scenes: |
      @ forest soldier cherries deer
      One day, I, Baron Munchausen, was eating cherries in the forest. | 一天，我敏希豪森男爵正在森林里吃樱桃。
      Suddenly, a beautiful deer stepped out in front of me. | 忽然，一头漂亮的鹿走到了我面前。
      I had no bullets left, and he seemed to know it. | 我的子弹用完了，他好像也知道。
      @ forest soldier deer dizzy
      So I filled my gun with cherry stones. | 我就往枪里装了一把樱桃核。
      Pop! They hit him right between the horns. | 啪！正打在他两只角的中间。
      He just shook his head and walked away. | 他只是摇摇头，就走开了。
      @ forest soldier surprise deer blossom-tree
      Two years later, I was in the same forest. | 两年后，我又来到那片森林。
      I saw a tree moving through the bushes. | 我看见一棵树在灌木丛中移动。
      It was my deer, with a cherry tree on his head! | 正是那头鹿，他头上长着一棵樱桃树！
      It was three metres tall and covered with fruit. | 那棵树有三米高，结满了果子。
      @ forest soldier heart cherries deer
      They were the sweetest cherries I have ever tasted. | 那是我吃过的最甜的樱桃。
      If you don't believe me, go and ask the deer. | 你要是不信，就去问那头鹿吧。
  - id: sunlight-in-sacks
    title: Sunlight in Sacks
    translation: 用口袋装阳光
    level: medium
    source: ATU 1245
    scenes: |
      @ village judge farmer brick-house
      The people of Schilda built a fine new town hall. | 希尔达的居民盖了一座漂亮的新市政厅。
      They all marched in and fell over each other. | 大家排着队走进去，却一个绊倒一个。
      It was as dark as night inside! | 里面黑得像夜里一样！
      Nobody could think why. | 谁也想不出是为什么。
      @ market farmer sack bucket sun
      "We carry water in buckets," said one man. | 一个人说：“水可以用桶提。”
      "Why not carry in some light?" | “为什么不把光也提进去呢？”
      At noon, they held sacks and pots open in the sun. | 中午，他们在太阳底下张开口袋，打开罐子。
      They shut them quickly and emptied them inside. | 然后赶紧封好，拿到屋里倒出来。
      They worked all day, but it was still dark. | 忙了一整天，里面还是黑的。
      @ village judge brick-house rain
      So they took off the roof. | 他们就把屋顶掀了。
      That worked very well, until it rained. | 这办法挺管用，直到下起了雨。
      @ night-cottage judge idea farmer
      They put it back and sat in the dark again. | 他们盖回屋顶，又坐在了黑暗里。
      Then someone saw light coming through a crack in the wall. | 这时，有人看见墙缝里透进一道光。
      "Neighbours," he said slowly, "we forgot the windows." | 他慢慢地说：“乡亲们，我们忘了开窗户。”
  - id: wives-of-weinsberg
    title: The Women's Treasure
    translation: 女人们的宝贝
    level: medium
    source: Grimm German Legends, The Wives of Weinsberg
    scenes: |
      @ field king castle soldier
      A king's army stood around a castle for many weeks. | 国王的军队把一座城堡围了好几个星期。
      At last, the people inside had no food left. | 最后，里面的人断了粮。
      "Every man there will be punished," said the angry king. | 国王生气地说：“里面的男人一个也不能饶。”
      @ field woman letter king
      The women sent him a letter. | 女人们给他送来一封信。
      "Please let us leave with what we can carry." | “请让我们带上背得动的东西离开。”
      "Very well," he said. "Each may take her dearest treasure." | 他说：“好吧，每人可以带走最心爱的宝贝。”
      He expected them to bring rings and dresses. | 他以为她们会带戒指和衣服。
      @ road woman man young-woman old-man
      Next morning, the gate opened, and the women came slowly out. | 第二天早上，城门开了，女人们慢慢走了出来。
      Each had her husband, father or brother on her back! | 每个人的背上都背着丈夫、父亲或兄弟！
      @ field king soldier anger woman
      "That's not what you meant, sir!" cried a soldier. "Stop them!" | 一个士兵叫道：“陛下，您不是这个意思！快拦住她们！”
      But the king was smiling. | 国王却笑了。
      "A king does not change his word," he said. | 他说：“君无戏言。”
      @ village woman heart man king
      He forgave them all, and they went home together. | 他赦免了所有的人，大家一起回家了。
  - id: counting-turnips
    title: The Giant Who Counted Turnips
    translation: 数萝卜的山神
    level: long
    source: Musaeus, Legends of Rubezahl
    scenes: |
      @ mountain giant princess
      A lonely mountain giant saw a princess playing by a stream. | 一个孤独的山神看见一位公主在溪边玩耍。
      He carried her off to his palace under the ground. | 他把她带到了自己的地下宫殿。
      He gave her gardens and jewels, but she missed her friends. | 他给她花园和珠宝，可她想念自己的朋友。
      @ cave princess wand turnip giant
      So he brought her a basket of turnips and a magic wand. | 他就给她拿来一篮萝卜和一根魔杖。
      "Touch one, and it will become anyone you like," he said. | 他说：“点一下，它就会变成你想见的任何人。”
      Soon she had all her friends around her, and even her dog. | 很快，朋友们都围在了她身边，连她的小狗也在。
      @ cave princess tears old-woman turnip
      But turnips do not stay fresh for long. | 可萝卜是放不久的。
      In a few weeks, her friends were all dry and wrinkled. | 几个星期后，朋友们都变得又干又皱。
      The giant planted a whole field, so that she would have more. | 山神种了整整一块地，好让她有更多的萝卜用。
      @ garden princess idea magpie turnip
      The princess turned one new turnip into a bird and sent it home with a message. | 公主把一个新萝卜变成小鸟，让它给家里捎信。
      Then she smiled at the giant for the first time. | 然后，她头一回对山神露出了笑容。
      "I want lots of guests at our wedding," she said. | 她说：“我希望婚礼上有很多客人。”
      "Go and count the turnips, and don't get even one wrong." | “去数数有多少萝卜，一个也不许数错。”
      @ field giant question turnip turnip
      The giant hopped up and down the rows, counting. | 山神在田垄间跳来跳去地数。
      To be sure, he counted again, and he got a different number. | 为了保险，他又数了一遍，数目却不一样。
      So he had to start a third time. | 他只好再数第三遍。
      @ road princess white-horse prince
      Meanwhile, she turned the biggest turnip into a horse and rode away. | 这时，公主已经把最大的萝卜变成一匹马，骑着跑了。
      By the time he had finished, she was safely home. | 等他数完，她早已平安到家。
      @ mountain giant anger turnip
      People have called him the Turnip Counter ever since. | 从此，人们都叫他“数萝卜的”。
      But never say it in his mountains, or he will make it rain. | 不过在他的山里可别这么叫，不然他会下雨淋你的。
