id: panchatantra
title: The Panchatantra
translation: 五卷书
collection: indian-tales
cover: {color: coral, sprites: [lion, hare]}
stories:
  - id: lion-in-well
    title: The Lion in the Well
    translation: 井里的狮子
    level: medium
    source: Panchatantra, The Lion and the Hare
    scenes: |
      @ jungle lion hare deer
      A fierce lion made the animals send him dinner every day. | 一头凶猛的狮子逼着动物们每天轮流来当他的晚饭。
      One day, it was the little hare's turn. | 这一天，轮到了小野兔。
      He walked very slowly, thinking hard. | 他慢吞吞地走着，一路想办法。
      @ cave lion anger hare
      "You are small, and you are late!" roared the lion. | 狮子吼道：“你这么小，还来得这么晚！”
      "Another lion stopped me," said the hare. | 野兔说：“另一头狮子把我拦住了。”
      "He says that he is the real king." | “他说他才是真正的大王。”
      "What? Take me to him!" | “什么？带我去找他！”
      @ jungle lion well hare
      The hare led him to a deep well. | 野兔把他带到一口深井旁。
      "He's hiding in there, sir." | “大王，他就躲在里面。”
      The lion looked down and saw an angry face. | 狮子往下一看，看见一张怒气冲冲的脸。
      He roared, and a louder roar came back. | 他大吼一声，井里传回更响的吼声。
      So he jumped in to fight. Splash! | 他跳下去就要打。扑通！
      @ jungle hare heart deer monkey
      That was the end of both lions. | 两头狮子就这样都不见了。
      The hare hopped home with the good news. | 野兔蹦蹦跳跳地回去报喜了。
  - id: blue-jackal
    title: The Blue Jackal
    translation: 蓝色的胡狼
    level: medium
    source: Panchatantra, The Blue Jackal
    scenes: |
      @ village jackal dog dog barrel
      A hungry jackal went into town, and the dogs chased him. | 一只饥饿的胡狼进了城，被狗追得乱跑。
      He jumped into a big pot of blue dye. | 他跳进了一大缸蓝染料里。
      When he climbed out, he was blue from nose to tail. | 爬出来时，他从鼻子到尾巴都变蓝了。
      @ jungle blue-jackal lion surprise tiger
      In the forest, nobody knew what he was. | 回到森林，谁也认不出他是什么。
      "Heaven has sent me to be your king," he said. | 他说：“是上天派我来做你们的大王的。”
      @ jungle blue-jackal meat lion elephant
      The lion brought his meals, and the elephant guarded his door. | 狮子给他送饭，大象给他守门。
      But he sent all the other jackals away. | 可他把别的胡狼全赶走了。
      @ night-forest blue-jackal music moon
      One night, he heard them howling far off at the moon. | 一天夜里，他听见胡狼们在远处对着月亮嗥叫。
      It was such a lovely, homely sound! | 那声音多好听、多亲切呀！
      Before he knew it, he was howling too. | 他不知不觉也跟着叫了起来。
      @ night-forest blue-jackal tears lion anger
      "Our king is only a jackal!" roared the lion. | 狮子吼道：“我们的大王原来是只胡狼！”
      The blue king ran, and he never came back. | 蓝大王撒腿就跑，再也没敢回来。
  - id: jackal-and-drum
    title: The Jackal and the Drum
    translation: 胡狼和鼓
    level: short
    source: Panchatantra, The Jackal and the War Drum
    scenes: |
      @ forest jackal surprise
      Boom! Boom! A jackal heard a terrible noise. | 咚！咚！胡狼听见一阵可怕的响声。
      He wanted to run away. | 他真想逃走。
      "But first I'll see what it is." | “不过，我得先看看那是什么。”
      @ forest jackal drum tree wind
      He crept closer and found an old drum. | 他悄悄走近，发现是一面旧鼓。
      The wind was knocking branches against it. | 风吹着树枝，一下下打在鼓上。
      "So big and loud!" he thought. | 他想：“个头这么大，声音这么响！”
      "It must be full of meat." | “里面一定全是肉。”
      @ forest jackal question drum
      He bit a hole and looked inside. | 他咬开一个洞，往里一瞧。
      It was empty! | 里面是空的！
      "All that noise, and nothing in it!" | “响得那么厉害，肚里却什么也没有！”
  - id: monkey-and-wedge
    title: The Monkey and the Wedge
    translation: 猴子拔楔子
    level: short
    source: Panchatantra, The Wedge-Pulling Monkey
    scenes: |
      @ desert-town indian-man saw log
      Some men were cutting a big log. | 几个人在锯一根大木头。
      They pushed a wedge in the crack. | 他们在裂缝里塞了一个楔子。
      Then they went to lunch. | 然后就去吃午饭了。
      @ desert-town monkey question log
      A monkey sat down on the log. | 一只猴子坐到了木头上。
      His tail hung in the crack. | 他的尾巴垂在裂缝里。
      "What is this thing for?" he wondered. | 他想：“这东西是干什么用的？”
      He pulled and pulled, and out it came. | 他拔呀拔，把楔子拔了出来。
      @ desert-town monkey tears log indian-man
      Snap! The log shut on his tail. | 啪！木头夹住了他的尾巴。
      He had to wait until lunch was over. | 他只好一直等到人们吃完午饭。
  - id: crows-and-necklace
    title: The Crows and the Necklace
    translation: 乌鸦和金项链
    level: medium
    source: Panchatantra, How the Crow-Hen Killed the Black Snake
    scenes: |
      @ forest crow nest tree snake
      Two crows had a nest in a tall tree. | 两只乌鸦在一棵大树上做了窝。
      A snake lived at the bottom and always ate their eggs. | 树下住着一条蛇，总是偷吃他们的蛋。
      @ forest crow tears crow jackal
      "We are too small to fight him," they told the jackal. | 他们对胡狼说：“我们太小，打不过他。”
      "Then let someone bigger do it," he said, whispering a plan. | “那就让大个子来打。”胡狼悄悄说了个办法。
      @ pond indian-queen surprise flying-crow beads
      Mother Crow flew to the lake where the queen was bathing. | 乌鸦妈妈飞到王后洗澡的湖边。
      She picked up a gold necklace and flew slowly away. | 她叼起一条金项链，慢慢地飞走了。
      "After her!" shouted the guards. | 卫兵们大喊：“快追！”
      @ forest indian-man beads snake surprise
      She dropped it right into the snake's hole. | 她把项链正好丢进了蛇洞。
      The guards came running and dug with their sticks. | 卫兵们跑过来，用棍子一阵乱挖。
      The snake fled for his life and never returned. | 蛇没命地逃走了，再也没有回来。
      @ forest crow heart nest crow
      The queen got her necklace back. | 王后拿回了项链。
      And that spring, there were four baby crows in the nest. | 那年春天，窝里有了四只小乌鸦。
  - id: three-fish-in-lake
    title: Three Fish in a Lake
    translation: 湖里的三条鱼
    level: medium
    source: Panchatantra, Forethought Readywit and Fatalist
    scenes: |
      @ pond carp goldfish fish
      Three big fish lived in a quiet lake. | 三条大鱼住在一个安静的湖里。
      One evening, they heard some fishermen talking. | 一天傍晚，他们听见几个渔夫在说话。
      "This lake is full of fish. Let's come back tomorrow." | “这湖里鱼真多，我们明天再来。”
      @ underwater carp goldfish fish zzz
      "I'm leaving tonight," said the first fish. | 第一条鱼说：“我今晚就走。”
      "I'll think of something if they come," said the second. | 第二条说：“等他们来了，我再想办法。”
      "What will happen will happen," yawned the third. | 第三条打着哈欠说：“该来的总会来的。”
      The first fish swam down a stream to the river. | 第一条鱼顺着小溪游进了大河。
      @ pond indian-man net goldfish fish
      In the morning, the net caught the other two. | 早上，渔网网住了剩下的两条。
      The second fish turned over and lay very still. | 第二条鱼翻过肚皮，一动不动。
      "This one's dead," said a fisherman, and he threw it back. | “这条是死的。”渔夫说着，把他扔回了水里。
      But the third fish was taken to market. | 第三条鱼却被带到了集市上。
      @ river carp goldfish
      "That was close!" said the second fish, when he found his friend. | 第二条鱼找到朋友，说：“好险哪！”
      "Next time, I'm coming with you." | “下一次，我跟你一起走。”
  - id: cave-that-talked
    title: The Cave That Talked
    translation: 会说话的山洞
    level: short
    source: Panchatantra, The Cave That Talked
    scenes: |
      @ cave lion
      A hungry lion hid in a jackal's cave. | 一头饥饿的狮子躲进了胡狼的山洞。
      @ mountain jackal question paw-prints
      The jackal came home and saw big footprints. | 胡狼回到家，看见了大脚印。
      Was someone still inside? | 里面是不是还有谁？
      "Hello, Cave!" he called. | 他喊道：“山洞，你好！”
      "You always answer me. What's wrong today?" | “你每次都答应的，今天怎么啦？”
      @ cave lion idea
      "I must answer for it," thought the lion. | 狮子想：“我得替它答应一声。”
      "Welcome home!" he roared. | 他吼道：“欢迎回家！”
      @ road jackal
      The jackal ran off, laughing. | 胡狼笑着跑开了。
      "I never heard a cave talk before!" | “我还从没听过山洞会说话呢！”
  - id: hares-and-elephant-king
    title: The Hares and the Elephant King
    translation: 兔子和象王
    level: medium
    source: Panchatantra, How the Rabbit Fooled the Elephant
    scenes: |
      @ pond elephant elephant hare surprise
      In a dry year, some elephants found a beautiful lake. | 一个大旱的年头，象群找到了一个美丽的湖。
      Their big feet broke the homes of the hares around it. | 他们的大脚踩坏了湖边兔子的家。
      @ mountain hare rock elephant
      One old hare climbed a rock and called to the elephant king. | 一只老兔子爬上石头，叫住了象王。
      "I bring a message from the Moon!" | “我是来替月亮传话的！”
      "This is his lake, and we hares are his people." | “这是他的湖，我们兔子是他的子民。”
      "He is very angry with you. Come and see." | “他对你非常生气，不信你来看。”
      @ night-pond hare elephant moon
      That night, the moon lay shining in the water. | 那天夜里，月亮亮晶晶地映在水中。
      The elephant put in his trunk to say hello. | 象王把鼻子伸进水里，想打个招呼。
      At once, the moon began to shake all over. | 月亮立刻浑身抖动起来。
      "Now you've made him even angrier!" said the hare. | 兔子说：“这下他更生气了！”
      @ night-pond hare heart elephant tears
      "Forgive me, great Moon," said the elephant, bowing low. | 象王低头行礼：“伟大的月亮，请原谅我。”
      He led his family away, and the hares lived in peace. | 他带着象群走了，兔子们又过上了太平日子。
  - id: mice-who-freed-elephants
    title: The Mice Who Freed the Elephants
    translation: 老鼠救大象
    level: medium
    source: Panchatantra, The Mice That Set Elephants Free
    scenes: |
      @ village mouse mouse elephant
      Thousands of mice lived in an empty old town. | 一座荒废的老城里住着成千上万只老鼠。
      Every day, elephants walked through it to the lake. | 每天都有象群穿过老城去湖边。
      The ground shook, and many little homes were broken. | 大地直晃，许多小房子都被踩坏了。
      @ village mouse elephant
      "Please take another road," the mouse king asked. | 鼠王请求说：“请你们换一条路走吧。”
      "We may be useful to you some day." | “说不定哪天我们能帮上你们的忙。”
      The elephant king smiled at that, but he agreed. | 象王听了觉得好笑，不过还是答应了。
      @ jungle elephant tears rope tree
      A year later, hunters caught the elephants and tied them to trees. | 一年后，猎人捉住了象群，把他们绑在树上。
      Only one young elephant got away. | 只有一头小象逃了出来。
      "Find the mice!" the king called after her. | 象王朝她喊：“去找老鼠！”
      @ night-forest mouse mouse rope elephant
      That night, the mice came like a grey river. | 那天夜里，老鼠们像一条灰色的河一样涌来。
      Thousands of sharp teeth went to work on the ropes. | 千万颗尖牙一起啃起绳子来。
      @ jungle elephant heart mouse
      By sunrise, every elephant was free. | 太阳升起时，所有的大象都自由了。
      They walked home very carefully, looking where they stepped. | 他们小心翼翼地走回家，每一步都看着脚下。
  - id: goat-that-was-dog
    title: The Goat That Was a Dog
    translation: 山羊变成了狗
    level: medium
    source: Panchatantra, The Brahman's Goat
    scenes: |
      @ road indian-old-man goat
      A man was carrying a fine goat home on his shoulders. | 一个人扛着一只肥山羊回家。
      Three thieves saw him and made a plan. | 三个骗子看见了，想出一个主意。
      @ road indian-old-man anger goat thief
      The first one met him at the bridge. | 第一个在桥边迎上他。
      "Why are you carrying that dirty dog?" | “你扛着一条脏狗干什么？”
      "Can't you see? It's a goat!" said the man. | 那人说：“你看不见吗？这是山羊！”
      @ forest indian-old-man question goat thief
      The second one was waiting under a tree. | 第二个等在一棵树下。
      "What a funny way to walk a dog!" he said. | 他说：“这样遛狗可真稀奇！”
      The man put it down, looked hard and picked it up again. | 那人把羊放下，仔细看了看，又扛了起来。
      @ desert-town indian-old-man surprise goat thief
      Then the third one came by. | 接着，第三个走了过来。
      "Careful, sir! That dog will bite your ear." | “小心，先生！那条狗要咬你的耳朵啦。”
      "Three people can't all be wrong," thought the man. | 那人想：“总不会三个人都看错吧。”
      He dropped the animal and ran. | 他丢下山羊就跑。
      @ road thief thief thief goat
      The thieves led it away, laughing. | 骗子们笑着把羊牵走了。
      "Baa," said the dog. | 那条“狗”叫了一声：“咩——”
  - id: singing-donkey
    title: The Singing Donkey
    translation: 爱唱歌的驴
    level: short
    source: Panchatantra, The Musical Donkey
    scenes: |
      @ night-village donkey cucumber jackal
      A donkey and a jackal were stealing cucumbers. | 驴和胡狼在偷吃黄瓜。
      "What a lovely moon!" said the donkey. | 驴说：“月亮真美呀！”
      "I feel like singing." | “我想唱歌。”
      "Don't! The farmer will hear," said the jackal. | 胡狼说：“别唱！农夫会听见的。”
      "You know nothing about music." | “你根本不懂音乐。”
      @ night-village donkey music fence jackal
      "Then let me get outside first." | “那等我先出去再唱吧。”
      The donkey opened his mouth. Hee-haw! | 驴张开嘴：啊——呃——
      @ night-village indian-man anger donkey tears
      The farmer hung a heavy stone on him. | 农夫赶来，给他挂上了一块大石头。
      @ road donkey rock jackal
      "Is that your prize?" asked the jackal. | 胡狼问：“这就是你唱歌得的奖吗？”
  - id: lion-makers
    title: The Lion Makers
    translation: 让狮子复活的人
    level: medium
    source: Panchatantra, The Lion-Makers
    scenes: |
      @ road indian-sage indian-merchant indian-old-man indian-man
      Four friends set out to see the world. | 四个朋友出门去闯世界。
      Three had read every book, but the fourth had only common sense. | 三个读遍了天下的书，第四个只懂些常理。
      @ jungle indian-sage indian-merchant bone indian-man
      In the forest, they found some old bones. | 在森林里，他们发现了一堆骨头。
      "I can put them together," said the first, and he did. | “我能把它们拼起来。”第一个说完就拼好了。
      "I can add the body and skin," said the second. | 第二个说：“我能给它添上皮和肉。”
      "And I can bring it to life," said the third. | 第三个说：“我能让它活过来。”
      @ jungle indian-old-man lion zzz indian-man
      "Stop!" cried the fourth. "Can't you see it's a lion?" | 第四个大叫：“住手！你们没看出这是狮子吗？”
      "Be quiet. You know nothing about science." | “别吵，你又不懂学问。”
      "Then please wait while I climb this tree." | “那请等一等，让我先爬上这棵树。”
      @ jungle lion indian-old-man surprise indian-sage
      The lion opened his eyes, and he was very hungry. | 狮子睁开了眼睛，他饿极了。
      He chased the three clever men over the hills. | 他追着三个聪明人翻过了一座座山。
      @ jungle indian-man tree
      The fourth climbed down and walked home alone. | 第四个爬下树，独自回家去了。
  - id: mice-that-ate-iron
    title: The Mice That Ate Iron
    translation: 老鼠吃铁
    level: medium
    source: Panchatantra, The Mice That Ate Iron
    scenes: |
      @ desert-town indian-man scales indian-merchant
      Before a journey, a man left his iron scales with a friend. | 一个人出远门前，把铁秤寄放在朋友家。
      When he came back, he asked for them. | 回来以后，他去要秤。
      "I'm so sorry," said the friend. "The mice ate them." | 朋友说：“真对不起，秤被老鼠吃了。”
      "Ah, well. Mice do love iron," said the man. | 那人说：“算了，老鼠就是爱吃铁。”
      @ river indian-man indian-boy
      He took the friend's son for a swim. | 他带朋友的儿子去游泳。
      Then he left the boy somewhere safe and came back alone. | 然后把孩子安顿好，独自回来了。
      @ desert-town indian-man indian-merchant anger
      "Where is my son?" cried the friend. | 朋友叫道：“我儿子呢？”
      "I'm so sorry. A hawk carried him off." | “真对不起，他被老鹰叼走了。”
      @ indian-palace indian-man indian-old-man indian-merchant
      The friend pulled him in front of the judge. | 朋友把他拉到了法官面前。
      "A hawk can't lift a boy," said the judge. | 法官说：“老鹰叼不动一个孩子。”
      "It can in a town where mice eat iron." | “在老鼠能吃铁的地方，它就叼得动。”
      @ desert-town indian-man scales indian-boy indian-merchant
      The judge heard the whole story and laughed. | 法官听完事情的经过，笑了。
      By evening, both the scales and the boy were home. | 到了傍晚，铁秤和孩子都回了家。
  - id: bird-with-two-heads
    title: The Bird with Two Heads
    translation: 双头鸟
    level: short
    source: Panchatantra, The Bharunda Birds
    scenes: |
      @ beach two-headed-bird
      Once there was a bird with two heads. | 从前有一只鸟，长着两个头。
      @ beach two-headed-bird mango
      One head found a sweet fruit. | 一个头找到了一个甜果子。
      "Give me half," said the other. | 另一个头说：“分我一半。”
      "Why? It all goes to one stomach." | “何必呢？反正都进同一个肚子。”
      @ forest two-headed-bird anger mushroom
      The second head was angry. | 第二个头很生气。
      Next day, it found something poisonous. | 第二天，它找到了有毒的东西。
      "I'll eat this to punish you!" | “我要吃下去，叫你难受！”
      "Stop! We have only one stomach!" | “别吃！我们只有一个肚子！”
      @ forest two-headed-bird dizzy
      But it did not listen. | 可是它不听。
      And both heads were very, very ill. | 结果，两个头都病倒了。
  - id: little-bird-and-sea
    title: The Little Bird and the Sea
    translation: 小鸟斗大海
    level: medium
    source: Panchatantra, The Plover Who Fought the Ocean
    scenes: |
      @ beach snipe nest snipe
      A little bird wanted a safe place for her eggs. | 一只小鸟想找个安全的地方下蛋。
      "Lay them here on the sand," said her husband. | 丈夫说：“就下在这沙滩上吧。”
      "The sea would not dare to touch my children!" | “大海可不敢碰我的孩子！”
      @ beach snipe tears wave
      The sea heard him and took the eggs, just for fun. | 大海听见了，故意把蛋卷走了。
      "I'll dry you up with my beak!" shouted the little father. | 鸟爸爸大喊：“我要用嘴把你舀干！”
      "You can't do it alone," said his wife. "Get help." | 妻子说：“你一个人不行，去找帮手吧。”
      @ sky snipe crane peacock eagle
      So he called the cranes, the peacocks and the geese. | 于是，他叫来了仙鹤、孔雀和大雁。
      Together they went to the great eagle, king of all birds. | 大家一起去找百鸟之王金翅鸟。
      The eagle told his master, the god Vishnu. | 金翅鸟又告诉了自己的主人，大神毗湿奴。
      @ beach indian-king bow wave
      Vishnu lifted an arrow of fire. | 毗湿奴搭起一支燃烧的箭。
      "Give them back, or I will turn you into sand." | “把蛋还回去，不然我就把你变成沙地。”
      @ beach snipe heart nest snipe
      One small, polite wave laid the eggs on the beach. | 一朵小浪花客客气气地把蛋送回了沙滩。
      Not one of them was broken. | 一个也没有破。
  - id: monkey-and-birds-nest
    title: The Monkey and the Bird's Nest
    translation: 猴子和鸟窝
    level: short
    source: Panchatantra, The Unteachable Monkey
    scenes: |
      @ jungle monkey rain sparrow nest
      It was raining, and a monkey was cold. | 天下着雨，猴子冻得发抖。
      A bird looked out of her dry nest. | 一只小鸟从干爽的窝里探出头。
      "You have hands. Why not build a house?" | “你有手，为什么不盖间房子？”
      @ jungle monkey anger sparrow speech
      "Be quiet," said the monkey. | 猴子说：“别说了。”
      "I built mine with only a beak!" | “我只用一张嘴就把窝搭好了！”
      She went on and on. | 她说个没完没了。
      @ jungle monkey sticks sparrow tears
      The monkey climbed up and broke her nest. | 猴子爬上去，把她的窝拆了。
      "I can't build, but I can do that." | “盖房子我不会，拆房子我可会。”
      Now they were both wet. | 这下，他们俩都淋湿了。
  - id: jackal-among-lion-cubs
    title: The Jackal Among the Lion Cubs
    translation: 狮子家的小胡狼
    level: medium
    source: Panchatantra, The Jackal Who Killed No Elephants
    scenes: |
      @ cave lion lioness jackal
      One day, a lion brought home a baby jackal. | 一天，狮子带回来一只胡狼宝宝。
      The lioness fed him along with her own two cubs. | 母狮把他和自己的两只小狮子一起喂养。
      He grew up thinking he was their big brother. | 他一直以为自己是他们的大哥。
      @ jungle jackal surprise elephant
      One morning, the three of them met an elephant. | 一天早上，三兄弟遇见了一头大象。
      The cubs wanted to fight it. | 两只小狮子想冲上去。
      "Are you mad? Run!" cried the jackal, and he raced home. | “你们疯了吗？快跑！”胡狼叫着逃回了家。
      @ cave lioness jackal anger
      His brothers laughed at him all evening. | 弟弟们笑了他一晚上。
      "I'm as brave as they are!" he shouted. "I'll fight them!" | 他嚷道：“我和他们一样勇敢！我要跟他们打一架！”
      The lioness took him quietly outside. | 母狮悄悄把他带到洞外。
      "You are brave and clever, my dear. But you're a jackal." | “好孩子，你又勇敢又聪明，可你是一只胡狼。”
      "Your family doesn't hunt elephants. Go before your brothers grow big." | “胡狼是不捕大象的。趁弟弟们还没长大，快走吧。”
      @ forest jackal heart jackal
      So he went and found the other jackals. | 于是，他去找到了别的胡狼。
      They all thought running from elephants was very sensible. | 大家都觉得，见了大象就跑再明智不过了。
  - id: frogs-who-rode-snake
    title: The Frogs Who Rode a Snake
    translation: 骑蛇的青蛙
    level: medium
    source: Panchatantra, The Frogs That Rode Snakeback
    scenes: |
      @ pond snake tears frog
      An old snake was too slow to catch frogs. | 一条老蛇动作太慢，捉不到青蛙了。
      So he lay by the pond, looking sad. | 他就趴在池塘边，装出伤心的样子。
      "I have been punished," he sighed. "I must carry frogs for ever." | 他叹气说：“我受了罚，得一辈子驮青蛙。”
      @ pond snake frog-prince heart frog
      The frog king climbed on at once. | 青蛙王马上爬了上去。
      "This is better than an elephant!" he cried. | 他叫道：“这比骑大象还舒服！”
      @ pond snake frog-prince question
      Next day, the snake went very slowly. | 第二天，蛇爬得很慢很慢。
      "I'm weak, sir. I've had nothing to eat." | “大王，我没力气了，我什么也没吃。”
      "Well, have one small frog," said the king. | 青蛙王说：“那就吃一只小青蛙吧。”
      Every day the king had his ride. | 青蛙王天天都要骑蛇。
      And every day the pond was a little quieter. | 池塘也一天比一天安静。
      @ pond snake frog-prince surprise
      One morning, the king looked around. | 一天早上，青蛙王四下一看。
      "Where is everybody?" he asked. | 他问：“大家都去哪儿了？”
      "There's only you now," smiled the snake. | 蛇笑着说：“现在只剩下您了。”
      The king jumped, and he did not stop jumping for a mile. | 青蛙王跳起来就逃，一口气逃出了好几里。
  - id: brave-mongoose
    title: The Brave Mongoose
    translation: 忠心的獴
    level: medium
    source: Panchatantra, The Loyal Mungoose
    scenes: |
      @ cottage indian-woman baby mongoose
      A woman had a baby boy and a pet mongoose. | 一个女人有个小宝宝，还养了一只獴。
      She loved them both, but she never quite trusted the animal. | 两个她都疼爱，可她对獴总有些不放心。
      One day, she went out to get water. | 一天，她出门去打水。
      @ cottage baby zzz mongoose snake
      A snake slid towards the baby's bed. | 一条蛇朝宝宝的小床爬去。
      The mongoose jumped on it and fought until he won. | 獴扑上去和它搏斗，终于赢了。
      Then he ran proudly to meet the mother. | 然后，他得意地跑去迎接女主人。
      @ desert-town indian-woman anger pitcher mongoose
      She saw his torn, dirty fur and screamed. | 她看见獴的毛又乱又脏，尖叫起来。
      "What have you done to my baby?" | “你把我的孩子怎么了？”
      Without thinking, she threw her heavy pot at him. | 她想也没想，就把沉重的水罐砸了过去。
      @ cottage indian-woman tears baby zzz
      Inside, the baby was sleeping, and the snake lay dead. | 屋里，宝宝睡得正香，旁边躺着一条死蛇。
      She ran back and picked up her poor, hurt little friend. | 她跑回门口，抱起受了伤的小伙伴。
      "If only I had looked first!" she cried. | 她哭着说：“我要是先看一眼就好了！”
      She nursed him for weeks, but he always walked with a limp. | 她照料了他好几个星期，可他从此走路总是一瘸一拐的。
  - id: crab-in-bag
    title: The Crab in the Bag
    translation: 口袋里的螃蟹
    level: short
    source: Panchatantra, The Brahman and the Crab
    scenes: |
      @ desert-town indian-man indian-old-woman crab
      "Never travel alone," said a young man's mother. | 妈妈对儿子说：“出门可别没有伴。”
      She put a crab in his bag. | 她往他的口袋里放了一只螃蟹。
      He laughed, but he took it. | 他觉得好笑，但还是带上了。
      @ forest indian-man zzz sack snake
      At noon, he slept under a tree. | 中午，他在树下睡着了。
      A snake came out of a hole. | 一条蛇从洞里爬了出来。
      It put its head in the bag. | 它把头伸进了口袋。
      @ forest crab snake tears
      Snap! The crab caught it by the neck. | 咔嚓！螃蟹夹住了它的脖子。
      @ forest indian-man heart crab
      The man woke up and saw everything. | 年轻人醒来，全明白了。
      "Thank you, Crab. And thank you, Mother!" | “谢谢你，螃蟹。也谢谢您，妈妈！”
  - id: bell-in-forest
    title: The Bell in the Forest
    translation: 森林里的铃声
    level: short
    source: Hitopadesha, The Monkeys and the Bell
    scenes: |
      @ night-village indian-man surprise indian-old-man
      A bell kept ringing in the forest. | 森林里总是传来铃声。
      "It's a monster!" people said. | 人们说：“那是妖怪！”
      They began to leave the town. | 大家纷纷逃出城去。
      @ forest indian-woman monkey bell
      One woman went to look. | 有个女人去看了看。
      Some monkeys were playing with a bell! | 原来是猴子在玩铃铛！
      @ indian-palace indian-woman indian-king
      "I can stop it," she told the king. | 她对国王说：“我能让它不再响。”
      @ forest indian-woman bell monkey banana
      She put fruit under the trees. | 她在树下放了些水果。
      The monkeys dropped the bell and ate. | 猴子们丢下铃铛，吃了起来。
      @ desert-town indian-woman bell indian-man heart
      She carried it home, and everyone cheered. | 她带回了铃铛，全城都欢呼起来。
  - id: hermit-and-mouse
    title: The Hermit and the Mouse
    translation: 隐士和老鼠
    level: short
    source: Hitopadesha, The Mouse and the Hermit
    scenes: |
      @ forest indian-sage mouse
      A wise man saved a little mouse. | 一位隐士救了一只小老鼠。
      A cat came, so he used his magic. | 猫来了，隐士就施起法术。
      @ forest indian-sage cat sparkles
      The mouse became a cat. | 老鼠变成了猫。
      When dogs came, it became a dog. | 狗来了，它又变成了狗。
      When a tiger came, it became a tiger. | 老虎来了，它又变成了老虎。
      @ forest indian-sage tiger anger
      "He knows I was a mouse," it thought. | 它想：“他知道我原来是老鼠。”
      "I'll eat him, and no one will know." | “吃了他，就没人知道了。”
      @ forest indian-sage mouse surprise
      The wise man just looked up. | 隐士只是抬了抬眼。
      "Be a mouse again," he said. | 他说：“变回老鼠吧。”
