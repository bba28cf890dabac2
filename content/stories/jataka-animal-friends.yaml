id: jataka-animal-friends
title: Jataka Animal Tales
translation: 本生故事·动物篇
collection: indian-tales
cover: {color: yellow, sprites: [golden-deer, monkey]}
stories:
  - id: monkeys-heart
    title: The Monkey's Heart
    translation: 猴子的心
    level: medium
    source: Jataka 208
    scenes: |
      @ river monkey crocodile
      A crocodile's wife wanted to eat a monkey's heart. | 鳄鱼的妻子想吃猴子的心。
      So the crocodile swam over to the monkey's tree. | 于是，鳄鱼游到了猴子住的树下。
      "There are sweet mangoes across the river," he called. | 他喊道：“河对岸有甜甜的芒果。”
      "Jump on my back, and I'll take you there." | “跳到我背上来，我带你去。”
      @ river monkey surprise crocodile
      In the middle of the river, the crocodile began to sink. | 到了河中央，鳄鱼开始往下沉。
      "What are you doing?" cried the monkey. | 猴子大叫：“你在干什么？”
      "Sorry, but my wife wants your heart for dinner." | “对不起，我妻子想拿你的心当晚饭。”
      @ river monkey idea crocodile
      "Why didn't you say so?" said the monkey. | 猴子说：“你怎么不早说？”
      "I left it hanging in my tree!" | “我把心挂在树上了！”
      The crocodile turned round and swam back. | 鳄鱼掉头游了回去。
      @ river tree monkey crocodile anger
      The monkey jumped to the highest branch. | 猴子一下子跳上了最高的树枝。
      "Who keeps his heart in a tree?" he laughed. | 他笑道：“谁会把心放在树上呀？”
      "Your body is big, but your brain is very small!" | “你的个子挺大，脑子可真小！”
  - id: talking-rock
    title: The Talking Rock
    translation: 会说话的石头
    level: short
    source: Jataka 57
    scenes: |
      @ river monkey rock
      Every day, Monkey crossed the river. | 猴子每天都要过河。
      He always jumped on the same rock. | 他总是踩着同一块石头跳过去。
      @ river monkey question crocodile rock
      One evening, the rock looked too high. | 一天傍晚，石头看起来比平时高。
      A crocodile was lying on it! | 原来上面趴着一条鳄鱼！
      "Hello, Rock! Why so quiet today?" | “石头，你好！今天怎么不说话？”
      "Hello, Monkey," said the silly crocodile. | 傻鳄鱼答道：“你好，猴子。”
      @ river monkey idea crocodile
      "You win. Open your mouth," said Monkey. | 猴子说：“你赢了，张开嘴吧。”
      The crocodile's mouth opened. His eyes shut. | 鳄鱼一张嘴，眼睛就闭上了。
      @ river tree monkey crocodile dizzy
      Monkey jumped on his head and went home. | 猴子踩着他的脑袋一跳，回家去了。
  - id: tortoise-who-talked-too-much
    title: The Tortoise Who Talked Too Much
    translation: 多嘴的乌龟
    level: short
    source: Jataka 215
    scenes: |
      @ pond tortoise wild-goose wild-goose
      A tortoise talked all day long. | 有只乌龟整天说个不停。
      Two geese asked him to their home. | 两只大雁请他去家里做客。
      "Bite this stick, and we will carry you." | “咬住这根棍子，我们抬着你飞。”
      "But don't say a word!" | “可千万别说话！”
      @ sky wild-goose tortoise wild-goose
      Up they went, over the town. | 他们飞了起来，飞过小镇。
      "Look at that funny tortoise!" children shouted. | 孩子们喊：“快看那只好笑的乌龟！”
      The tortoise grew angry. | 乌龟生气了。
      "Who is funny?" he began. | 他张口就说：“谁好笑啦？”
      @ desert-town tortoise dizzy indian-boy indian-girl
      Down he fell, all the way! | 他一下子从天上掉了下来！
      And that was the end of his flying. | 他再也飞不成了。
  - id: quails-and-net
    title: The Quails and the Net
    translation: 鹌鹑和网
    level: medium
    source: Jataka 33
    scenes: |
      @ field quail quail net indian-man
      Every day a hunter threw his net over the quails. | 每天都有个猎人撒网捉鹌鹑。
      "I have a plan," said the wisest quail. | 最聪明的鹌鹑说：“我有个办法。”
      "When the net falls, we must all fly up together." | “网一落下来，我们就一起往上飞。”
      @ field quail net quail bush
      The next day, they lifted the net into the air. | 第二天，他们把网抬上了天。
      They dropped it on a bush and slipped out. | 他们把网丢在灌木上，从底下钻了出来。
      @ desert-town indian-man indian-woman question
      "Where are the birds?" asked the hunter's wife. | 猎人的妻子问：“鸟呢？”
      "Just wait until they quarrel," he said. | 他说：“等他们吵起架来再看吧。”
      @ field quail anger quail anger
      Soon one quail stepped on another's head. | 不久，一只鹌鹑踩到了另一只的头。
      The two argued, and then their friends joined in. | 他俩吵了起来，别的鹌鹑也跟着吵。
      The wise quail led his family far away. | 聪明的鹌鹑带着家人远远地离开了。
      @ field quail net quail indian-man
      Down came the net again. | 网又落了下来。
      "You lift it!" "No, you lift it!" | “你来抬！”“不，你来抬！”
      Nobody lifted it, and the hunter caught them all. | 谁也不抬，猎人把他们全捉走了。
  - id: banyan-deer
    title: The Banyan Deer
    translation: 榕树鹿王
    level: long
    source: Jataka 12
    scenes: |
      @ forest golden-deer deer indian-king
      Long ago, there was a king who went hunting every day. | 很久以前，有个国王天天都去打猎。
      His people got tired of helping, so they drove all the deer into his park. | 百姓陪得累了，就把鹿全赶进了他的园子。
      Among them was a golden one, called the Banyan Deer. | 其中有一头金色的鹿，叫榕树鹿王。
      "Nobody may hurt this beautiful animal," said the king. | 国王说：“谁也不许伤害这头美丽的鹿。”
      @ garden golden-deer deer deer
      But each day the arrows flew, and many other deer were hurt. | 可是每天都有箭飞来，许多别的鹿受了伤。
      At last the deer agreed to take turns. | 最后，鹿群商量好轮流去送命。
      Every morning, one of them would go to the king's cook. | 每天早上，有一头鹿到国王的厨师那里去。
      @ garden golden-deer deer tears
      One day it was the turn of a young mother. | 一天，轮到了一位鹿妈妈。
      "My baby will be born soon," she said. "Please let me wait." | 她说：“我的孩子快出生了，请让我等一等吧。”
      "Go home," said the Banyan Deer gently. "Someone will take your place." | 鹿王温和地说：“回去吧，会有人替你的。”
      @ indian-palace golden-deer cook surprise
      Then he walked to the kitchen himself and lay down at the door. | 说完，他自己走到厨房，在门口卧了下来。
      The cook ran to tell the king. | 厨师赶紧跑去报告国王。
      @ indian-palace golden-deer indian-king question
      "I promised you your life," said the king. "Why are you here?" | 国王说：“我答应过不伤害你，你为什么来这儿？”
      "A mother needed help, and I could not ask another to die." | “一位母亲需要帮助，我不能叫别的鹿去死。”
      The king was silent for a long time. | 国王沉默了很久。
      "I have never seen such kindness, even in people. You may both live." | “就是在人当中，我也没见过这样的善心。你们俩都活下去吧。”
      @ indian-palace golden-deer indian-king heart
      "And the other deer?" asked the Banyan Deer. | 鹿王问：“那别的鹿呢？”
      "They may live too." | “他们也可以活下去。”
      "And the birds in the sky? And the fish in the river?" | “那天上的鸟呢？河里的鱼呢？”
      The king smiled and put down his bow for ever. | 国王笑了，从此放下了弓箭。
      @ forest golden-deer deer fawn
      That spring, a little fawn played safely in the forest. | 那年春天，一头小鹿在森林里平平安安地玩耍。
  - id: monkey-bridge
    title: The Monkey Bridge
    translation: 猴王搭桥
    level: long
    source: Jataka 407
    scenes: |
      @ river golden-monkey monkey mango tree
      High up the river stood a mango tree, the home of many monkeys. | 大河上游有一棵芒果树，许多猴子住在那里。
      "Never let a mango fall into the water," said the monkey king. | 猴王说：“千万别让芒果掉进水里。”
      "If people taste one, they will come for our tree." | “人要是尝到了，就会来抢我们的树。”
      @ river indian-king heart mango
      But one mango, hidden behind an ants' nest, dropped into the river. | 可是有个芒果藏在蚂蚁窝后面，掉进了河里。
      It floated all the way to the city, where the king was bathing. | 它一直漂到城里，国王正在那儿洗澡。
      He had never tasted anything so good. | 他从没吃过这么好吃的东西。
      @ night-forest indian-king anger bow monkey
      He sailed up the river with his men and found the tree. | 他带着手下坐船来到上游，找到了那棵树。
      "Those monkeys are eating my fruit!" he said. "Shoot them in the morning." | 他说：“那些猴子在吃我的果子！天一亮就放箭。”
      @ river golden-monkey rope monkey tears
      The monkeys shook with fear, but their king told them to be brave. | 猴子们吓得发抖，猴王却叫他们别怕。
      He leapt across the river and tied a long vine to a tree. | 他跳到河对岸，把一根长藤拴在树上。
      With the other end round his waist, he leapt back. | 他把另一头系在腰上，又跳了回来。
      The vine was too short! His hands could only just hold a branch. | 藤太短了！他的手刚好能抓住一根树枝。
      @ river monkey monkey golden-monkey rope
      "Run over my back," he called. "Quickly!" | 他喊道：“踩着我的背过去，快！”
      One by one, they crossed the living bridge. | 猴子们一只接一只，走过了这座用身体搭成的桥。
      His back hurt terribly, but he did not let go. | 他的背疼得厉害，可他始终没有松手。
      @ river golden-monkey indian-king tears
      The king saw it all, and he had the monkey lifted gently down. | 国王全看见了，叫人把猴王轻轻地抱了下来。
      "You are their king," he said. "Why did you let them walk on you?" | 他问：“你是他们的王，为什么让他们踩着你？”
      "Because I am their king," said the monkey. "They are safe, so I am happy." | 猴王说：“正因为我是他们的王。他们平安，我就高兴。”
      @ indian-palace indian-king heart indian-boy indian-woman
      The king went home, and he took care of his people in the same way. | 国王回去以后，也像猴王那样爱护自己的百姓。
  - id: three-friends-by-lake
    title: Three Friends by the Lake
    translation: 湖边的三个朋友
    level: medium
    source: Jataka 206
    scenes: |
      @ pond deer woodpecker turtle
      A deer, a woodpecker and a turtle lived by a lake. | 鹿、啄木鸟和乌龟住在湖边。
      One night, the deer's foot was caught in a trap. | 一天夜里，鹿的脚被套住了。
      The turtle began to bite through the leather rope. | 乌龟马上去咬那根皮绳。
      @ desert-town woodpecker indian-man hut
      The woodpecker flew to the hunter's house. | 啄木鸟飞到了猎人家。
      When he opened the front door, she flew in his face. | 猎人一开前门，她就扑到他脸上。
      At the back door, she did it again. | 猎人走后门，她又扑了过去。
      So he did not set out until sunrise. | 结果，猎人直到日出才出门。
      @ forest deer turtle sack indian-man
      The deer broke free just in time. | 鹿刚好及时挣脱了。
      But the tired turtle was put in the hunter's bag. | 累坏了的乌龟却被猎人装进了口袋。
      @ forest indian-man deer
      Now the deer came back, pretending to be hurt. | 这时鹿又回来了，假装受了伤。
      The hunter dropped the bag and followed him far away. | 猎人丢下口袋，跟着他跑出老远。
      @ pond deer heart turtle woodpecker
      The deer ran round and tore the bag open. | 鹿绕回来，挑破了口袋。
      When the hunter returned, all three friends were gone. | 等猎人回来，三个朋友早就不见了。
  - id: elephant-and-dog
    title: The Elephant and the Dog
    translation: 大象和小狗
    level: short
    source: Jataka 27
    scenes: |
      @ indian-palace elephant heart dog
      The king's elephant loved a little dog. | 国王的大象很喜欢一只小狗。
      They ate and played together every day. | 他们天天一起吃，一起玩。
      @ road dog tears indian-man
      Then a farmer bought the dog. | 后来，一个农夫把小狗买走了。
      @ indian-palace elephant tears indian-king indian-old-man
      The elephant would not eat or drink. | 大象不吃也不喝。
      "Is he ill?" asked the king. | 国王问：“他病了吗？”
      "No," said a wise man. "He is lonely." | 一位智者说：“不，他是想朋友了。”
      "Let that dog go!" ordered the king. | 国王下令：“把那只狗放回来！”
      @ indian-palace elephant heart dog rice
      The dog ran all the way back. | 小狗一路跑了回来。
      The elephant lifted him onto his head. | 大象把他卷到了自己的头顶上。
      Then they had a big dinner together. | 然后，他们一起美美地吃了一顿。
  - id: heron-and-crab
    title: The Heron and the Crab
    translation: 苍鹭和螃蟹
    level: medium
    source: Jataka 38
    scenes: |
      @ pond heron fish crab
      One hot summer, a little pond began to dry up. | 一个炎热的夏天，小池塘快干了。
      "I know a deep, cool lake," a heron told the fish. | 苍鹭对鱼儿们说：“我知道一个又深又凉的湖。”
      "I can carry you there, one at a time." | “我可以把你们一条一条送过去。”
      @ forest heron tree
      But he carried each fish to a tree and ate it. | 可他把鱼都叼到一棵树上吃掉了。
      @ pond heron crab
      At last only a crab was left. | 最后只剩下一只螃蟹。
      The crab did not trust him. | 螃蟹信不过他。
      "My shell is slippery. Let me hold on to your neck." | “我的壳太滑，让我夹着你的脖子吧。”
      @ forest heron crab surprise tree
      Soon the crab saw fish bones under the tree. | 不一会儿，螃蟹看见了树下的鱼骨头。
      "You're next," laughed the heron. | 苍鹭笑道：“下一个就是你。”
      "Am I?" said the crab, and she began to pinch. | “是吗？”螃蟹说着，夹紧了钳子。
      @ pond heron tears crab lotus
      "Stop! I'll take you to the lake!" he cried. | 苍鹭大叫：“别夹了！我送你去湖里！”
      And he never tricked another fish. | 从此，他再也骗不了鱼了。
  - id: peacocks-dance
    title: The Peacock's Dance
    translation: 孔雀跳舞
    level: short
    source: Jataka 32
    scenes: |
      @ pond swan swan peacock
      The swan king's daughter wanted a husband. | 天鹅王的女儿要挑选丈夫。
      All the birds came to meet her. | 所有的鸟儿都来了。
      "I like the beautiful peacock," she said. | 她说：“我喜欢漂亮的孔雀。”
      @ meadow peacock music parrot pigeon
      The peacock was very proud. | 孔雀得意极了。
      "You have seen nothing yet!" he shouted. | 他喊道：“好看的还在后头呢！”
      He danced wildly with his tail up. | 他翘起尾巴，乱蹦乱跳。
      Everyone could see his bare bottom! | 大家都看见了他的光屁股！
      @ pond swan anger peacock tears
      "Fine feathers, but no manners," said the king. | 天鹅王说：“羽毛虽美，却不懂礼貌。”
      So the princess married a quiet young swan. | 于是，公主嫁给了一只稳重的天鹅。
  - id: why-owl-is-not-king
    title: Why the Owl Is Not King
    translation: 猫头鹰为什么没当上鸟王
    level: short
    source: Jataka 270
    scenes: |
      @ forest owl parrot pigeon
      The birds wanted a king. | 鸟儿们想选一个国王。
      "Let's have the owl," said some. | 有的鸟说：“就选猫头鹰吧。”
      @ forest owl crown crow
      "Wait!" called a crow. | 乌鸦叫道：“等一等！”
      "Just look at his sour face." | “瞧瞧他那张板着的脸。”
      "And that is when he is happy!" | “这还是他高兴的时候呢！”
      "How will he look when he's angry?" | “他生起气来，该是什么样？”
      @ forest owl anger flying-crow
      The owl flew after the crow. | 猫头鹰朝乌鸦追了过去。
      @ pond golden-goose crown parrot
      So the birds chose the golden goose. | 于是，鸟儿们选了金鹅当国王。
      Owls and crows are still not friends. | 直到今天，猫头鹰和乌鸦还是对头。
  - id: two-otters-and-fish
    title: Two Otters and a Fish
    translation: 水獭分鱼
    level: short
    source: Jataka 400
    scenes: |
      @ river otter big-fish otter
      Two otters caught a big fish together. | 两只水獭一起捉到一条大鱼。
      But they could not share it. | 可是他们怎么也分不好。
      "I saw it first!" "I pulled harder!" | “是我先看见的！”“是我出力多！”
      @ river otter jackal otter
      They asked a jackal to decide. | 他们请胡狼来评理。
      He cut the fish into three. | 胡狼把鱼分成三段。
      "The head is for you." | “鱼头归你。”
      "The tail is for you." | “鱼尾归你。”
      "And the middle is for the judge!" | “中间这段，归评理的！”
      @ river otter tears otter tears
      Off he ran with the best part. | 他叼着最好的一段跑了。
      "Why did we quarrel?" sighed the otters. | 水獭叹气说：“我们干吗要吵呢？”
  - id: drinking-through-reeds
    title: Drinking Through Reeds
    translation: 用芦苇喝水
    level: short
    source: Jataka 20
    scenes: |
      @ pond monkey golden-monkey footprints
      Some thirsty monkeys found a lake. | 一群口渴的猴子找到一个湖。
      "Wait," said their king. "Look at these footprints." | 猴王说：“等等，看看这些脚印。”
      "They all go in. None come out!" | “只有进去的，没有出来的！”
      @ pond golden-monkey troll
      A monster rose from the water. | 一个水怪从湖里冒了出来。
      "Come in and drink," he said. | 他说：“下来喝水吧。”
      @ pond golden-monkey idea reeds
      But the king picked long, hollow reeds. | 猴王却折来了长长的空心芦苇。
      @ pond monkey monkey reeds troll
      The monkeys sat far from the water. | 猴子们坐得离水远远的。
      They drank through the reeds. | 他们用芦苇吸水喝。
      The monster could not catch even one. | 水怪一只也没抓到。
  - id: crow-in-kitchen
    title: The Crow in the Kitchen
    translation: 厨房里的乌鸦
    level: medium
    source: Jataka 42
    scenes: |
      @ cottage pigeon basket crow
      A pigeon lived in a basket in a rich man's kitchen. | 一只鸽子住在富人厨房的篮子里。
      A crow smelled the cooking and made friends with him. | 乌鸦闻到菜香，就来和他交朋友。
      So the kind cook hung up a second basket. | 好心的厨师又挂起一只篮子。
      @ cottage crow heart pot pigeon
      One morning, there was fish in the kitchen. | 一天早上，厨房里有鱼。
      "I can't go out today," said the crow. "My stomach hurts." | 乌鸦说：“今天我不出去了，我肚子疼。”
      "Leave that fish alone," warned the pigeon, and he flew off. | “别打那鱼的主意。”鸽子劝了一句，就飞走了。
      @ cottage crow surprise stew cook
      When the cook stepped outside, the crow landed on the pot. | 厨师刚一出门，乌鸦就落到了锅上。
      Crash! Down went the lid. | 哐当！锅盖掉了下来。
      The cook ran in and caught him by the tail. | 厨师冲进来，一把揪住了他的尾巴。
      @ village crow tears pigeon
      That evening, the pigeon found him outside, without his tail feathers. | 傍晚，鸽子在门外看见了他，尾巴已经秃了。
      "You had a good home," said the pigeon sadly. | 鸽子难过地说：“你本来有个多好的家呀。”
      "Now we must both find a new one." | “现在我们俩都得另找住处了。”
  - id: deer-of-nine-colours
    title: The Deer of Nine Colours
    translation: 九色鹿
    level: long
    source: Jataka 482
    scenes: |
      @ river golden-deer crow
      Beside a great river lived a deer whose coat shone with nine colours. | 大河边住着一头鹿，身上的毛闪着九种颜色。
      Nobody knew he was there, except his friend the crow. | 除了他的朋友乌鸦，谁也不知道他住在那里。
      @ river golden-deer indian-man tears wave
      One day he heard a man crying for help in the water. | 一天，他听见有人在水里喊救命。
      The deer jumped in and carried him to the bank. | 九色鹿跳进河里，把那人驮上了岸。
      "How can I ever thank you?" asked the man. | 那人问：“我该怎么报答你呢？”
      "Just tell nobody where I live," said the deer, and the man promised. | 九色鹿说：“别告诉任何人我住在哪儿就行。”那人答应了。
      @ indian-palace indian-queen indian-king gold indian-man
      That night, the queen dreamed of a deer of nine colours. | 那天夜里，王后梦见了一头九色鹿。
      She wanted it so much that the king offered gold for news of it. | 她太想得到它了，国王就出重金打听它的下落。
      The man thought of his promise, and then he thought of the gold. | 那人想了想自己的诺言，又想了想金子。
      "I can take you to him," he said. | 他说：“我可以带您去找他。”
      @ forest golden-deer zzz crow
      The deer was asleep when the soldiers came. | 士兵们来的时候，九色鹿正在睡觉。
      "Wake up!" cried the crow, but it was too late to run. | 乌鸦大叫：“快醒醒！”可是已经来不及逃了。
      @ forest golden-deer indian-king bow indian-man
      So the deer walked straight up to the king. | 九色鹿径直走到国王面前。
      "Before you shoot, tell me who showed you the way." | “放箭之前，请告诉我是谁给您带的路。”
      The king pointed, and the man hid his face. | 国王用手一指，那人捂住了脸。
      "I pulled that man from the river," said the deer. "This is how he thanks me." | 九色鹿说：“是我把他从河里救上来的，他却这样报答我。”
      @ forest indian-king anger indian-man golden-deer
      The king turned angrily on the man, but the deer asked him to be kind. | 国王气得要惩罚那人，九色鹿却为他求情。
      "You have a better heart than any of us," said the king. | 国王说：“你的心比我们谁的都善良。”
      @ river golden-deer heart deer fawn
      From that day, no one in the land was allowed to hunt a deer. | 从那天起，全国上下谁也不许再猎鹿。
  - id: parrot-and-fig-tree
    title: The Parrot and the Fig Tree
    translation: 鹦鹉和无花果树
    level: short
    source: Jataka 429
    scenes: |
      @ river parrot tree
      A parrot lived in a fig tree. | 一只鹦鹉住在无花果树上。
      One year, the tree dried up. | 有一年，树枯了。
      The other birds left, but he stayed. | 别的鸟都飞走了，只有他留下来。
      @ river parrot stump wild-goose
      A god came, dressed as a goose. | 一位天神变成大雁飞来。
      "Why stay? There is no fruit here." | “这儿没有果子了，你为什么不走？”
      "This tree fed me in good times." | “日子好的时候，是这棵树养活了我。”
      "I won't leave my friend now." | “现在我不能丢下朋友。”
      @ river parrot heart tree sparkles
      The god splashed water on the tree. | 天神把水洒在树上。
      Green leaves and sweet figs grew again! | 树上又长出了绿叶和甜甜的果子！
  - id: smoke-in-branches
    title: Smoke in the Branches
    translation: 树枝冒烟了
    level: short
    source: Jataka 36
    scenes: |
      @ forest tree bird sparrow parrot
      Many birds lived in one great tree. | 许多鸟住在一棵大树上。
      The wind rubbed two dry branches together. | 风吹得两根枯枝不停地摩擦。
      A little smoke came out. | 一缕烟冒了出来。
      @ forest parrot surprise sparrow bird
      "Fire is coming!" said the old parrot. | 老鹦鹉说：“要起火了！”
      "We must leave now." | “我们得马上离开。”
      "You worry too much," said some birds. | 有些鸟说：“你也太爱操心了。”
      @ forest tree fire sparrow tears
      That night, the tree caught fire. | 那天夜里，大树真的着火了。
      The smoke was too thick to fly through. | 浓烟滚滚，想飞也飞不出去了。
      @ meadow parrot bird tree
      But those who listened were safe, far away. | 听了劝的鸟儿，早已平安地飞到了远方。
  - id: when-is-it-cold
    title: When Is It Cold?
    translation: 什么时候最冷
    level: short
    source: Jataka 17
    scenes: |
      @ cave lion tiger
      A lion and a tiger shared a cave. | 狮子和老虎同住一个山洞。
      "It's cold when the moon is full." | “月亮圆的时候天冷。”
      "No, when the moon is thin!" | “不对，月亮弯的时候才冷！”
      @ night-sky lion anger tiger anger
      They argued all night long. | 他们争了整整一夜。
      @ mountain lion tiger indian-sage
      In the morning, they asked a wise man. | 早上，他们去问一位智者。
      "It is cold when the wind blows." | “刮风的时候天就冷。”
      "The moon can be fat or thin." | “不管月亮是圆还是弯。”
      "So each of you is sometimes right." | “所以你们都有说对的时候。”
      @ cave lion heart tiger
      The friends laughed and walked home together. | 两个朋友笑了，一起走回家去。
  - id: crows-empty-sea
    title: The Crows Empty the Sea
    translation: 乌鸦舀海
    level: short
    source: Jataka 146
    scenes: |
      @ beach crow crow wave
      Two crows were playing by the sea. | 两只乌鸦在海边玩。
      A wave carried one of them away. | 一个浪头卷走了其中一只。
      @ beach crow anger crow crow
      "Bad sea!" cried all the crows. | 乌鸦们大叫：“可恶的大海！”
      "Let's empty it and find her!" | “我们把海水舀干，把她找回来！”
      They filled their beaks with water. | 他们衔起一口口海水。
      They dropped it on the sand. | 再吐到沙滩上。
      @ beach crow dizzy crow tears
      They worked until their mouths hurt. | 他们一直干到嘴都疼了。
      But the sea was as full as ever. | 可大海还是那么满。
      @ sky flying-crow flying-crow
      At last they flew sadly home. | 最后，他们只好伤心地飞回了家。
  - id: most-beautiful-fish
    title: The Most Beautiful Fish
    translation: 谁最美
    level: short
    source: Jataka 205
    scenes: |
      @ river carp fish
      Two fish met where two rivers joined. | 两条鱼在两河交汇的地方相遇了。
      "I am more beautiful," said one. | 一条说：“我比你美。”
      "No, I am!" said the other. | 另一条说：“不，我才美！”
      @ river carp turtle fish
      They asked a turtle to choose. | 他们请乌龟来评一评。
      "You are both lovely," he said. | 乌龟说：“你们俩都很好看。”
      "But someone here is even lovelier." | “不过，这儿还有一位更好看的。”
      @ river turtle sparkles
      "He is as round as a wheel." | “他的身子像车轮一样圆。”
      "He has a fine, long neck. It's me!" | “他的脖子又长又美。那就是我！”
      @ river carp anger fish turtle
      "We didn't ask about you!" they cried. | 两条鱼叫道：“我们又没问你！”
  - id: wolfs-day-without-food
    title: The Wolf's Day Without Food
    translation: 狼的斋戒日
    level: short
    source: Jataka 300
    scenes: |
      @ river wolf rock wave
      A flood left a wolf on a rock. | 洪水把一只狼困在了石头上。
      There was nothing to eat. | 那里什么吃的也没有。
      "I will be good today," he said. | 他说：“今天我要做一只善良的狼。”
      "I won't eat any meat." | “我一口肉也不吃。”
      @ river wolf surprise little-goat
      Just then, a little goat appeared. | 就在这时，一只小山羊出现了。
      "I can be good tomorrow!" he thought. | 狼心想：“明天再善良也不迟！”
      He jumped and jumped, but he missed. | 他扑了又扑，就是扑不着。
      @ river wolf rock
      So he lay down again. | 他只好又趴了下来。
      "No meat today. How good I am!" | “今天没吃肉。我可真善良啊！”
  - id: fruit-that-fell-sideways
    title: Fruit That Fell Sideways
    translation: 横着掉的果子
    level: short
    source: Jataka 21
    scenes: |
      @ forest deer tree
      A deer often ate under one tree. | 一头鹿常到一棵树下吃果子。
      One day, a hunter hid in it. | 一天，猎人藏到了树上。
      The deer stopped a long way off. | 鹿远远地停住了脚步。
      @ forest deer question mango tree
      So the hunter threw fruit to him. | 猎人就把果子朝他扔过去。
      "Dear tree," said the deer. | 鹿说：“亲爱的树啊。”
      "Your fruit always falls straight down." | “你的果子一向是直着往下掉的。”
      "Today it flies sideways!" | “今天怎么横着飞呀！”
      @ forest deer tree indian-man anger
      "You have changed, so I'll change too." | “既然你变了，那我也变一变。”
      And he went to find another tree. | 说完，他去找别的树了。
  - id: thin-quail
    title: The Thin Quail
    translation: 瘦鹌鹑
    level: short
    source: Jataka 118
    scenes: |
      @ desert-town quail cage indian-man
      A man kept quails in a cage. | 一个人把鹌鹑关在笼子里。
      He fed them well and sold them. | 他把鹌鹑喂肥了再卖掉。
      @ desert-town quail idea cage rice
      One quail noticed something. | 有只鹌鹑发现了一件事。
      "People only buy the fat ones." | “人们只买肥的。”
      So he stopped eating. | 于是他不吃东西了。
      @ desert-town quail indian-man question
      He grew thinner and thinner. | 他越来越瘦。
      "Is this bird ill?" said the man. | 那人说：“这只鸟病了吗？”
      He took him out to look. | 他把鹌鹑拿出来看。
      @ field quail heart wheat
      The quail opened his wings and flew! | 鹌鹑张开翅膀就飞走了！
      That night, he had a very big dinner. | 那天晚上，他饱饱地吃了一顿。
