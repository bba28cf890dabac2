id: greek-gods-and-wonders
title: Greek Gods and Wonders
translation: 希腊神话·众神的故事
collection: myths
cover: {color: blue, sprites: [zeus, icarus]}
stories:
  - id: golden-touch
    title: The Golden Touch
    translation: 点金术
    level: long
    source: Ovid's Metamorphoses, Midas and the Golden Touch
    scenes: |
      @ garden greek-king gold greek-girl
      King Midas loved two things: his little daughter and gold. | 弥达斯国王最爱两样：一是小女儿，二是金子。
      One day he was kind to a lost old man, the friend of a god. | 一天，他好心收留了一位迷路的老人，那是一位天神的朋友。
      @ greek-temple greek-king apollo sparkles
      "You may have one wish," said the god. | 天神说：“你可以许一个愿。”
      "Let everything I touch turn to gold!" | “让我碰到的一切都变成金子吧！”
      "Are you quite sure?" asked the god, but Midas was already running home. | 天神问：“你想好了吗？”可弥达斯已经往家跑了。
      @ garden greek-king heart golden-apple gold
      He touched a stone, and it shone in his hand. | 他碰了碰石头，石头就在手里闪闪发光。
      He touched an apple, a chair and all the roses in his garden. | 他碰了苹果，碰了椅子，又碰了花园里所有的玫瑰。
      "I'm the richest man in the world!" he sang. | 他唱道：“我是世界上最富有的人！”
      @ palace-hall greek-king surprise feast
      All this made him hungry, so he sat down to lunch. | 忙了半天，他饿了，坐下来吃午饭。
      But the bread was as hard as rock, and the water would not pour. | 可是面包硬得像石头，水也倒不出来。
      They had turned to gold too. | 它们也变成了金子。
      @ palace-hall greek-king tears greek-girl sparkles
      Just then his daughter came in, crying because her roses had no smell. | 这时，女儿哭着走进来，因为她的玫瑰都不香了。
      Without thinking, Midas put his arms around her. | 弥达斯想也没想，就把她搂进怀里。
      She stood cold and still, with a golden tear on her cheek. | 她变得冰冷，一动不动，脸上还挂着一滴金色的泪珠。
      @ greek-temple greek-king tears apollo
      "Take it away!" cried the king. "Take all my gold, but give her back!" | 国王哭喊：“收回去吧！把金子全拿走，只要把她还给我！”
      "Go and wash in the river," said the god. | 天神说：“去河里洗一洗吧。”
      @ river greek-king pitcher greek-girl heart
      Midas washed, and then he poured river water over the little girl. | 弥达斯洗了手，又把河水浇在小女儿身上。
      "Father, why are you making me wet?" she asked. | 她问：“爸爸，你为什么把我弄湿呀？”
      They shared some plain brown bread, and it was the best meal of his life. | 父女俩分吃了一块普通的黑面包，那是他这辈子吃得最香的一顿饭。
  - id: king-with-donkeys-ears
    title: The King with Donkey's Ears
    translation: 国王长着驴耳朵
    level: medium
    source: Ovid's Metamorphoses, The Ears of Midas
    scenes: |
      @ mountain apollo harp greek-king
      The god Apollo once played in a music contest. | 有一次，太阳神阿波罗参加音乐比赛。
      Everyone said he was the best, except King Midas. | 大家都说他弹得最好，只有弥达斯国王不同意。
      "Your ears are the wrong shape," said Apollo. | 阿波罗说：“你的耳朵长错了样子。”
      At once they grew long and hairy, like a donkey's. | 那对耳朵立刻变得长长的、毛茸茸的，像驴耳朵一样。
      @ palace-hall greek-king greek-man surprise scissors
      Midas hid them, but he could not hide them from his barber. | 弥达斯把耳朵藏了起来，却瞒不过理发师。
      "Never tell anyone!" he ordered. | 他命令道：“不许告诉任何人！”
      The poor barber felt that he would burst. | 可怜的理发师憋得难受极了。
      @ river greek-man hole
      At last he dug a hole by the river and whispered. | 最后，他在河边挖了个洞，对着洞小声说了出来。
      "The king has donkey's ears!" | “国王长着驴耳朵！”
      Then he filled it in and felt much better. | 他把洞填好，心里舒服多了。
      @ river reeds wind greek-woman surprise
      But in spring, reeds grew on that spot. | 可是到了春天，那里长出了芦苇。
      Whenever the wind blew, they whispered to everyone who passed. | 风一吹，芦苇就对每个过路的人沙沙地说。
      "Donkey's ears! The king has donkey's ears!" | “驴耳朵！国王长着驴耳朵！”
  - id: pandoras-box
    title: Pandora's Box
    translation: 潘多拉的盒子
    level: medium
    source: Hesiod's Works and Days, Pandora
    scenes: |
      @ greek-temple greek-woman box zeus
      Long ago, nobody was ever ill or sad. | 很久以前，世上没有人生病，也没有人难过。
      Then Zeus gave a beautiful box to a woman called Pandora. | 后来，宙斯送给一个叫潘多拉的女人一个漂亮的盒子。
      "You must never open it," he said. | 他说：“千万不要打开。”
      @ cottage greek-woman question box
      Pandora put it on a shelf and tried to forget it. | 潘多拉把盒子放在架子上，想忘掉它。
      But what could be inside? Gold? A dress? | 可里面会是什么呢？金子？裙子？
      "One little look can't hurt," she thought. | 她想：“只看一小眼，不要紧的。”
      @ cottage greek-woman surprise box storm
      She lifted the lid, and out rushed a dark cloud. | 她掀开盖子，一团黑云冲了出来。
      Illness, anger, worry and pain flew off into the world. | 疾病、愤怒、忧愁和痛苦，全都飞到了人间。
      @ cottage greek-woman tears box
      She shut the box and cried. | 她关上盒子，哭了起来。
      Then she heard a tiny voice. "Let me out too!" | 这时，她听见一个细小的声音：“把我也放出去吧！”
      @ meadow greek-woman heart fairy
      Something small and bright flew up to her. | 一个小小的、亮亮的东西飞到她面前。
      "I am Hope," it said. "Wherever they go, I'll go too." | 它说：“我是希望。它们到哪儿，我就到哪儿。”
  - id: prometheus-brings-fire
    title: Prometheus Brings Fire
    translation: 普罗米修斯盗火
    level: medium
    source: Hesiod's Theogony, Prometheus
    scenes: |
      @ cave greek-man greek-boy tears greek-woman
      The first people lived in cold, dark caves. | 最早的人住在又冷又黑的山洞里。
      Prometheus, who had made them, was sorry for them. | 创造了人类的普罗米修斯很心疼他们。
      @ sky greek-old-man zeus anger
      "Let them have fire," he begged Zeus. | 他请求宙斯：“把火给他们吧。”
      "Never! Fire belongs to the gods." | “绝不！火是属于神的。”
      @ mountain greek-old-man flame
      So Prometheus hid one spark inside a hollow plant. | 普罗米修斯就把一点火种藏进一根空心的草茎。
      He carried it down the mountain in the night. | 他趁着夜色把火带下了山。
      @ night-village greek-man fire greek-boy heart
      Soon people were cooking, making tools and telling stories by firelight. | 不久，人们就围着火做饭、造工具、讲故事了。
      @ mountain greek-old-man chain zeus anger
      Zeus saw the little lights, and he was furious. | 宙斯看见点点火光，大发雷霆。
      He chained Prometheus to a rock for thousands of years. | 他把普罗米修斯锁在岩石上，一锁就是几千年。
      But Prometheus never once said he was sorry. | 可普罗米修斯一次也没有认错。
      @ mountain greek-old-man heart greek-hero
      At last, the hero Hercules came and broke the chains. | 终于，英雄赫拉克勒斯赶来，砸断了锁链。
      Far below, the fires were still burning. | 远远的山下，火还在燃烧。
  - id: wings-of-icarus
    title: The Wings of Icarus
    translation: 伊卡洛斯的翅膀
    level: long
    source: Ovid's Metamorphoses, Daedalus and Icarus
    scenes: |
      @ beach greek-old-man greek-boy tower
      Daedalus was the cleverest builder in all of Greece. | 代达罗斯是全希腊最聪明的工匠。
      King Minos did not want to lose him, so he kept him on his island. | 米诺斯国王不愿放他走，就把他困在岛上。
      His son, Icarus, had to stay there too. | 他的儿子伊卡洛斯也只好留在那里。
      @ beach greek-old-man idea dove feather
      Every day Daedalus watched the birds come and go. | 代达罗斯每天望着鸟儿飞来飞去。
      "The king owns the land and the sea," he said, "but not the sky." | 他说：“陆地和大海是国王的，天空可不是。”
      @ workshop greek-old-man feather candle greek-boy
      He began to collect feathers, big ones and small ones. | 他开始收集羽毛，大的小的都要。
      He tied them with thread and stuck them together with wax. | 他用线把羽毛扎好，再用蜡粘牢。
      At last, two great pairs of wings were ready. | 终于，两对大翅膀做好了。
      @ beach greek-old-man icarus
      "Listen carefully," he said. "If you fly too low, the sea will wet them." | 他说：“仔细听好。飞得太低，海水会打湿翅膀。”
      "If you fly too high, the sun will melt the wax." | “飞得太高，太阳会把蜡晒化。”
      "Yes, yes, Father," said Icarus, who was already on his toes. | “知道啦，爸爸。”伊卡洛斯早已踮起了脚尖。
      @ sky icarus heart dove
      They jumped, and the wind lifted them over the water. | 他们纵身一跳，风托着他们飞过海面。
      Fishermen looked up and thought that they were gods. | 渔夫们抬头看见，还以为是天神。
      Icarus had never been so happy, and he forgot everything. | 伊卡洛斯从没这么快活过，把什么都忘了。
      @ sky icarus surprise sun feather
      Higher and higher he went, towards the warm, bright sun. | 他越飞越高，朝着温暖明亮的太阳飞去。
      "Come down!" shouted his father, but he was too far away to hear. | 父亲大喊：“快下来！”可他已经远得听不见了。
      One feather came loose, and then another, and then they all did. | 一根羽毛掉了，又一根掉了，接着全都散开了。
      @ beach greek-old-man tears feather
      Daedalus flew round and round, but he found only feathers on the waves. | 代达罗斯飞了一圈又一圈，只找到漂在浪上的羽毛。
      He landed on an island nearby, and he never flew again. | 他落在附近的一座岛上，从此再也没有飞过。
      That island still has his son's name today. | 直到今天，那座岛还用着他儿子的名字。
  - id: arachne-weaver
    title: Arachne the Weaver
    translation: 织女阿拉克涅
    level: medium
    source: Ovid's Metamorphoses, Arachne
    scenes: |
      @ village greek-woman loom
      Nobody could weave as well as Arachne. | 谁织的布也比不上阿拉克涅。
      "The goddess Athena must have taught you," people said. | 人们说：“一定是雅典娜女神教你的吧。”
      "Nobody taught me," she answered. "I'm better than she is!" | 她回答：“谁也没教过我，我比她还强呢！”
      @ village greek-woman loom old-woman
      An old woman told her to be careful. | 一位老婆婆劝她说话要当心。
      "Why? Let Athena come and try!" | “怕什么？让雅典娜来比一比呀！”
      @ greek-temple greek-woman surprise athena loom
      "She has come," said the old woman, throwing off her cloak. | “她已经来了。”老婆婆说着，甩掉了斗篷。
      They both sat down and began to weave. | 两个人坐下，织了起来。
      Athena's picture showed the gods looking wise and great. | 雅典娜织出的众神又英明又威严。
      Arachne's showed them looking foolish, and it was perfect. | 阿拉克涅织出的众神又傻又可笑，却挑不出一点毛病。
      @ greek-temple athena anger greek-woman tears
      The angry goddess tore it in two. | 女神气得把它撕成了两半。
      "If you love weaving so much, weave for ever!" | “你既然这么爱织，就永远织下去吧！”
      @ garden spider web
      Arachne grew smaller and smaller, and soon she had eight legs. | 阿拉克涅越变越小，很快长出了八条腿。
      She was the first spider, and her work is still perfect. | 她成了世上第一只蜘蛛，织的东西仍然完美无缺。
  - id: echo
    title: Echo
    translation: 回声女神
    level: short
    source: Ovid's Metamorphoses, Echo
    scenes: |
      @ forest greek-girl speech goddess
      Echo loved to talk. | 厄科特别爱说话。
      Once she kept Queen Hera listening for hours. | 有一次，她缠着天后赫拉说了半天。
      Hera missed something important, and she was angry. | 赫拉误了要紧事，非常生气。
      @ forest greek-girl tears goddess anger
      "You will never speak first again!" | “你再也不能先开口了！”
      "You may only repeat what others say." | “你只能重复别人的话。”
      "Others say," said Echo sadly. | 厄科伤心地说：“别人的话。”
      @ cave greek-girl
      She went to hide in the mountains. | 她躲进了大山里。
      In time, only her voice was left. | 日子久了，只剩下了她的声音。
      @ mountain greek-boy speech
      Go there and shout, "Is anyone here?" | 你去山里喊一声：“有人在这里吗？”
      She will answer, "Here! Here!" | 她就会回答：“这里！这里！”
  - id: narcissus
    title: Narcissus
    translation: 水仙花的来历
    level: short
    source: Ovid's Metamorphoses, Narcissus
    scenes: |
      @ forest greek-young-man greek-girl tears
      Narcissus was very handsome. | 那喀索斯长得非常英俊。
      But he cared for nobody else. | 可他对谁都不理不睬。
      @ pond greek-young-man heart
      One day, he bent over a pool. | 一天，他在池边弯下腰。
      A beautiful face looked up at him. | 一张美丽的脸正望着他。
      He smiled, and it smiled back. | 他笑，那张脸也笑。
      He touched it, and it was gone. | 他伸手一碰，那张脸就不见了。
      @ night-pond greek-young-man tears
      So he just sat and looked. | 于是他只是坐在那儿看着。
      He forgot to eat or sleep. | 他忘了吃饭，也忘了睡觉。
      @ pond flower greek-girl
      His friends found only a flower there. | 朋友们找来时，那里只有一朵花。
      It still bends to look in the water. | 它至今还低着头，看水里的自己。
  - id: why-winter-comes
    title: Why Winter Comes
    translation: 冬天的来历
    level: long
    source: Homeric Hymns, To Demeter
    scenes: |
      @ field goddess wheat greek-girl
      Long ago it was always summer, because the goddess Demeter made everything grow. | 很久以前，一年到头都是夏天，因为女神得墨忒耳让万物生长。
      What she loved most in the world was her daughter, Persephone. | 她在世上最疼爱的，是女儿珀耳塞福涅。
      @ meadow greek-girl surprise greek-king horse
      One day the girl was picking flowers when the ground opened. | 一天，女孩正在采花，大地忽然裂开了。
      Out rode Hades, the lonely king of the land below. | 孤独的冥王哈得斯驾着马车冲了出来。
      He carried her down to his dark palace, and the ground closed again. | 他把女孩带进了黑暗的地下宫殿，大地又合上了。
      @ night-forest goddess tears flame
      For nine days and nights, Demeter searched and called. | 得墨忒耳找呀，喊呀，整整九天九夜。
      At last the Sun, who sees everything, told her the truth. | 最后，什么都看得见的太阳把真相告诉了她。
      "Then nothing will grow until she comes home," she said. | 她说：“她不回家，什么也别想生长。”
      @ snow greek-man tears wilted-flower zeus
      The leaves fell, the fields froze, and the people were hungry. | 树叶落了，田地冻了，人们都在挨饿。
      Zeus saw that this could not go on, and he sent Hermes to fetch her. | 宙斯见不能再这样下去，就派赫尔墨斯去接她。
      @ cave hermes greek-girl greek-king
      "She may go," said Hades, "if she has eaten nothing here." | 哈得斯说：“只要她没吃过这里的东西，就可以走。”
      Persephone looked at her feet. | 珀耳塞福涅低下了头。
      "I was so hungry," she whispered. "I ate a few little red seeds." | 她小声说：“我太饿了，吃了几粒小小的石榴籽。”
      So Zeus decided that she must go back for part of every year. | 于是宙斯决定，她每年都得回地下住一段日子。
      @ meadow goddess heart greek-girl tulip
      Then she ran up into the light and into her mother's arms. | 她跑向阳光，扑进了妈妈的怀里。
      The snow melted, and flowers opened wherever they walked. | 雪化了，她们走到哪里，花就开到哪里。
      @ snow goddess snowflake
      Each year when she leaves, her mother is sad, and we have winter. | 每年她一离开，妈妈就伤心，冬天便来了。
      But she always comes back, and we call that spring. | 不过她总会回来，那就是春天。
  - id: athenas-olive-tree
    title: Athena's Olive Tree
    translation: 雅典娜的橄榄树
    level: short
    source: Apollodorus's Library, Athena and Poseidon
    scenes: |
      @ greek-temple athena poseidon
      Two gods wanted the same new city. | 两位神都想要同一座新城。
      "The best gift wins," said the people. | 人们说：“谁的礼物最好，就归谁。”
      @ greek-temple poseidon fountain greek-man
      Poseidon hit a rock, and water came out. | 波塞冬一敲岩石，水就涌了出来。
      But it was salty, like the sea. | 可那水像海水一样咸。
      @ greek-temple athena tree olive
      Athena quietly planted an olive tree. | 雅典娜静静地种下一棵橄榄树。
      "It will give you food, oil and wood." | “它会给你们食物、油和木材。”
      "And you can rest under it." | “你们还可以在树下乘凉。”
      @ greek-temple athena greek-man heart greek-woman
      The people chose the tree. | 人们选了橄榄树。
      They named their city Athens, after her. | 他们用她的名字，把这座城叫作雅典。
  - id: baby-hermes-and-cows
    title: Baby Hermes and the Cows
    translation: 小赫尔墨斯偷牛
    level: medium
    source: Homeric Hymns, To Hermes
    scenes: |
      @ cave baby cow
      On the day he was born, Hermes got bored. | 赫尔墨斯出生的当天就觉得无聊了。
      He climbed out of bed and took fifty of Apollo's cows. | 他爬下小床，偷走了阿波罗的五十头牛。
      @ road cow cow baby
      He made them walk backwards, so their footprints pointed the wrong way. | 他赶着牛倒着走，让脚印指向相反的方向。
      He also made a little harp from a tortoise shell. | 他还用龟壳做了一把小竖琴。
      Then he went back to bed. | 然后，他又躺回了床上。
      @ cave apollo anger baby
      "Where are my cows?" shouted Apollo. | 阿波罗大喊：“我的牛呢？”
      "What's a cow?" said Hermes. "I was only born yesterday." | 赫尔墨斯说：“牛是什么？我昨天才出生呀。”
      @ greek-temple apollo baby zeus
      Apollo carried him to their father, Zeus. | 阿波罗抱着他去见父亲宙斯。
      Zeus laughed loudly, but he said, "Give them back." | 宙斯哈哈大笑，不过还是说：“把牛还给他。”
      @ meadow apollo baby music harp
      On the way, Hermes began to play his harp. | 半路上，赫尔墨斯弹起了竖琴。
      Apollo had never heard anything so sweet. | 阿波罗从没听过这么美妙的声音。
      "Give me that," he said, "and you can keep the cows!" | 他说：“把它给我，牛就归你了！”
      The brothers were best friends ever after. | 从此，兄弟俩成了最好的朋友。
  - id: chariot-of-sun
    title: The Chariot of the Sun
    translation: 太阳神的马车
    level: long
    source: Ovid's Metamorphoses, Phaethon
    scenes: |
      @ village greek-boy tears greek-young-man
      "My father drives the sun across the sky," said Phaethon. | 法厄同说：“我爸爸每天驾着太阳走过天空。”
      The other boys laughed at him, so he set off to prove it. | 别的孩子都笑他，他就出门去找证据。
      @ sky greek-boy apollo
      Far in the east, he found the shining palace of the sun god. | 在遥远的东方，他找到了太阳神金光闪闪的宫殿。
      "You are my son," said the god. "Ask for anything, and it's yours." | 太阳神说：“你是我的儿子。你要什么，我都答应。”
      "Let me drive your chariot for one day!" | “让我驾一天你的马车吧！”
      The god's smile disappeared. | 太阳神的笑容不见了。
      "Ask for something else. Even Zeus cannot hold those horses." | “换一样吧。那些马连宙斯都驾驭不了。”
      But the boy would not listen, and a promise was a promise. | 可孩子不听，而答应了的事就得做到。
      @ sky apollo greek-boy white-horse sun
      "Keep to the middle," said his father. "Not too high, and not too low." | 父亲说：“走中间的路，别太高，也别太低。”
      The gates opened, and four horses of fire leapt into the morning. | 大门打开，四匹火马跃进了晨光。
      @ sky greek-boy surprise white-horse white-horse
      They knew at once that the hands behind them were weak. | 马儿立刻觉出，身后那双手没有力气。
      They raced up among the stars, and the earth grew icy cold. | 它们冲到星星中间，大地变得冰冷。
      Phaethon looked down, felt sick and dropped the reins. | 法厄同往下一看，头晕眼花，松开了缰绳。
      @ desert sun fire greek-man surprise
      Then the horses dived, and the forests caught fire. | 接着马儿俯冲下来，森林着了火。
      Rivers dried up, and green lands turned into deserts. | 河流干了，绿地变成了沙漠。
      "Help me, Zeus!" cried the Earth. "I'm burning!" | 大地喊道：“宙斯，救救我！我要烧焦了！”
      @ sky zeus lightning
      There was only one way to stop the chariot, and Zeus threw his lightning. | 要让马车停下只有一个办法，宙斯掷出了闪电。
      The boy fell like a shooting star into a river far below. | 孩子像一颗流星，落进了远远的河里。
      @ night-sky apollo tears white-horse
      For one whole day, his father hid his face, and there was no sun. | 整整一天，父亲捂着脸，天上没有太阳。
      Then he took up the reins, and he never lent them to anyone again. | 后来他重新拿起缰绳，再也没有交给过别人。
  - id: jug-that-was-never-empty
    title: The Jug That Was Never Empty
    translation: 倒不完的陶壶
    level: long
    source: Ovid's Metamorphoses, Baucis and Philemon
    scenes: |
      @ night-village zeus hermes door
      One evening, two dusty travellers came to a rich village. | 一天傍晚，两个满身尘土的旅人来到一个富裕的村子。
      They knocked at every door, and every door was shut in their faces. | 他们挨家挨户地敲门，可家家都让他们吃了闭门羹。
      @ cottage zeus hermes greek-old-man old-woman
      The last house was a tiny hut, where an old man and his wife lived. | 最后一家是间小茅屋，住着一对老夫妻。
      "Come in and get warm," they said. "We haven't much, but you're welcome to it." | 他们说：“进来暖和暖和吧。家里东西不多，请别客气。”
      The table had one short leg, so the wife put a broken plate under it. | 桌子有一条腿短，老婆婆就在下面垫了块破盘子。
      She brought out olives, eggs and their only jug of wine. | 她端出了橄榄、鸡蛋，还有家里仅有的一壶酒。
      @ cottage old-woman surprise pitcher hermes
      The travellers drank cup after cup, and she began to worry. | 旅人喝了一杯又一杯，她担心起来。
      But when she looked in the jug, it was still full! | 可她往壶里一看，还是满的！
      @ cottage greek-old-man goose zeus old-woman
      "You are gods!" cried the old man. "And we gave you such a poor meal!" | 老爷爷叫道：“你们是神！我们竟拿这么差的饭菜招待你们！”
      He tried to catch their goose to cook, but it hid behind the guests. | 他想捉家里的鹅来做菜，鹅却躲到了客人身后。
      "Let it live," laughed Zeus. "Come up the hill with us." | 宙斯笑着说：“留着它吧。跟我们上山去。”
      @ greek-temple zeus greek-old-man old-woman
      When they looked back, the unkind village had become a lake. | 他们回头一看，那个冷漠的村子已经变成了湖。
      Their own hut had become a shining temple. | 他们的茅屋却变成了闪闪发光的神庙。
      "Now, what do you wish for?" asked Zeus. | 宙斯问：“你们有什么愿望？”
      "We have always been together. Let neither of us be left alone." | “我们一辈子都在一起，请别让哪一个孤单地留下。”
      @ greek-temple tree heart tree
      They looked after the temple for many happy years. | 他们守着神庙，幸福地过了许多年。
      Then one day, each saw green leaves in the other's hair. | 有一天，他们看见对方的头发里长出了绿叶。
      They became two trees, side by side, with their branches joined. | 他们变成了两棵树，并肩站着，枝叶相连。
  - id: arion-and-dolphin
    title: Arion and the Dolphin
    translation: 阿里翁和海豚
    level: medium
    source: Herodotus's Histories, Arion
    scenes: |
      @ sea greek-young-man harp ship
      Arion was the finest singer in the world. | 阿里翁是世上最好的歌手。
      He was sailing home with the gold he had won. | 他带着赢来的金子坐船回家。
      @ sea greek-young-man surprise thief gold
      But the sailors wanted it for themselves. | 可是水手们想把金子据为己有。
      "Jump into the sea," they said, "or we'll throw you in." | 他们说：“自己跳海吧，不然我们就把你扔下去。”
      "Let me sing one last song," said Arion. | 阿里翁说：“让我最后再唱一首歌吧。”
      @ sea greek-young-man music dolphin dolphin
      He sang so sweetly that dolphins gathered around the ship. | 他唱得那么动听，海豚都聚到了船边。
      Then he jumped, and one of them rose under him. | 他纵身一跳，一只海豚从下面托起了他。
      It carried him all the way to land. | 海豚一直把他驮到了岸边。
      @ greek-temple greek-king thief
      When the ship came in, the king asked, "Where is Arion?" | 船靠岸后，国王问：“阿里翁在哪儿？”
      "He stayed in Italy," said the sailors. "He's very well." | 水手们说：“他留在意大利了，过得很好。”
      @ greek-temple greek-young-man greek-king thief surprise
      "I am very well," said Arion, stepping out. "No thanks to you!" | 阿里翁走出来说：“我是很好，可不是托你们的福！”
      @ night-sky greek-young-man shining-star star
      The gods put that kind dolphin among the stars. | 众神把那只好心的海豚放到了群星之中。
  - id: sisyphus-and-stone
    title: Sisyphus and the Stone
    translation: 西西弗斯推石头
    level: short
    source: Homer's Odyssey, Sisyphus
    scenes: |
      @ greek-temple greek-king zeus anger
      King Sisyphus loved playing tricks. | 西西弗斯国王最爱耍花招。
      He even tricked the gods, twice. | 他连众神都骗过，还骗了两次。
      So they gave him a job. | 于是，众神给他派了一个活儿。
      @ mountain greek-king rock
      "Push this stone up the hill." | “把这块石头推上山。”
      "When it's on top, you are free." | “推到山顶，你就自由了。”
      "That's easy," he thought. | 他想：“这还不容易。”
      He pushed all day, step by step. | 他一步一步推了一整天。
      @ mountain rock greek-king surprise
      Near the top, the stone slipped. | 快到山顶时，石头滑了下去。
      It rolled right back to the bottom. | 它一直滚回了山脚。
      @ night-sky greek-king rock mountain
      So he walked down and began again. | 他只好走下山，从头再来。
      They say he is still pushing. | 据说，他到现在还在推呢。
  - id: kingfisher-days
    title: The Kingfisher Days
    translation: 翠鸟的来历
    level: medium
    source: Ovid's Metamorphoses, Ceyx and Alcyone
    scenes: |
      @ beach greek-woman greek-king ship
      A young king had to make a journey across the sea. | 一位年轻的国王要出海远行。
      "Don't go," begged his queen. "I know how wild the winds are." | 王后恳求他：“别去，我知道海风有多凶。”
      "I'll be home in two months," he promised. | 他保证说：“两个月我就回来。”
      @ stormy-sea ship wave
      But a storm came, and the ship went down. | 可是风暴来了，船沉了。
      @ beach greek-woman tears
      Every day the queen waited on the beach. | 王后每天都在海边等。
      At last, a dream told her what had happened. | 终于，一个梦把发生的事告诉了她。
      She ran towards the waves, holding out her arms. | 她张开双臂，朝海浪跑去。
      @ beach kingfisher heart kingfisher
      The gods felt sorry, and her arms became bright blue wings. | 众神可怜她，把她的双臂变成了亮蓝色的翅膀。
      A second blue bird flew up from the water. | 另一只蓝色的鸟从水里飞了起来。
      It was her husband! | 那正是她的丈夫！
      @ beach kingfisher nest kingfisher sun
      Each winter, the two kingfishers build a nest on the sea. | 每年冬天，两只翠鸟都在海上做窝。
      And for seven days, the winds keep perfectly still. | 那七天里，海上一丝风也没有。
  - id: great-bear-and-little-bear
    title: The Great Bear and the Little Bear
    translation: 大熊座和小熊座
    level: medium
    source: Ovid's Metamorphoses, Callisto
    scenes: |
      @ forest greek-woman baby goddess anger
      Callisto was so beautiful that the goddess Hera was jealous. | 卡利斯托太美了，天后赫拉很嫉妒。
      Hera turned her into a big brown bear. | 赫拉把她变成了一头大棕熊。
      @ night-forest bear tears
      She had to leave her baby son and live in the forest. | 她只好离开年幼的儿子，住进森林。
      But she thought of him every day. | 可她天天都在想他。
      @ forest bear heart greek-young-man bow
      Fifteen years later, a young hunter came through the trees. | 十五年后，一个年轻的猎人穿过树林走来。
      She knew him at once, and she ran to hug him. | 她一眼就认出了儿子，跑过去想抱抱他。
      But he saw only a bear, and he lifted his bow. | 可儿子只看见一头熊，他举起了弓。
      @ forest bear bear-cub zeus sparkles
      "Stop!" called Zeus, just in time. | 宙斯及时喊道：“住手！”
      He turned the boy into a little bear. | 他把男孩变成了一头小熊。
      Now the son understood what his mother was saying. | 这下，儿子听懂了妈妈的话。
      @ night-sky bear bear-cub shining-star star
      Zeus swung them both up into the sky. | 宙斯把母子俩送上了天空。
      Look north on a clear night, and you'll see them together. | 晴朗的夜里朝北看，你就能看见他们在一起。
  - id: farmers-who-became-frogs
    title: The Farmers Who Became Frogs
    translation: 变成青蛙的农夫
    level: short
    source: Ovid's Metamorphoses, Latona and the Lycians
    scenes: |
      @ road goddess baby baby
      The goddess Leto was carrying her two babies. | 女神勒托抱着她的两个宝宝。
      It was hot, and they were thirsty. | 天很热，他们渴极了。
      @ pond goddess greek-man anger greek-old-man
      She found a pond and bent to drink. | 她找到一个池塘，弯腰想喝水。
      "Go away!" shouted some farmers. | 几个农夫喊道：“走开！”
      "But water belongs to everyone," she said. | 她说：“可水是大家的呀。”
      They jumped in and made it muddy. | 他们跳下去，故意把水搅浑。
      @ pond goddess anger greek-man surprise
      "You like this pond? Then stay in it!" | “你们喜欢这池塘？那就永远待在里面吧！”
      @ pond frog frog toad
      Their mouths grew wide. Their backs turned green. | 他们的嘴变宽了，背变绿了。
      They are still there, shouting, "Croak!" | 他们至今还在那儿呱呱地嚷。
