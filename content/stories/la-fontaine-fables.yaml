id: la-fontaine-fables
title: La Fontaine's Fables
translation: 拉封丹寓言
collection: fables
cover: {color: purple, sprites: [cat, monkey]}
stories:
  - id: monkey-and-cat
    title: The Monkey and the Cat
    translation: 火中取栗
    level: medium
    source: La Fontaine, The Monkey and the Cat
    scenes: |
      @ cottage monkey cat fire chestnut
      A monkey and a cat lived in the same house. | 猴子和猫住在同一户人家。
      One evening, they saw chestnuts roasting in the fire. | 一天晚上，他们看见火里烤着栗子。
      The smell was wonderful. | 那味道香极了。
      @ cottage monkey speech cat fire
      "If only I had clever paws like yours," sighed the monkey. | 猴子叹道：“我要有你那样灵巧的爪子就好了。”
      "Nobody in the world is as quick as you." | “世界上谁也没有你快。”
      "You pull them out, and we will share them." | “你把栗子掏出来，我们分着吃。”
      @ cottage monkey chestnut cat fire
      The cat felt proud and reached into the hot ashes. | 猫很得意，把爪子伸进了热灰里。
      Ouch! She pulled out one chestnut and blew on her paw. | 哎哟！她掏出一颗，吹了吹爪子。
      Ouch! She pulled out another, and another. | 哎哟！她又掏出一颗，再掏出一颗。
      Behind her, the monkey ate them as fast as they came. | 在她身后，猴子来一颗吃一颗。
      @ cottage monkey cat tears maid
      Then the maid came in, and they both ran. | 这时女仆进来了，他们俩撒腿就跑。
      The monkey had a full stomach. | 猴子吃饱了肚子。
      The cat had only a burnt paw. | 猫只落得一只烫伤的爪子。
  - id: four-men-on-beach
    title: Four Men on a Beach
    translation: 商人、贵族、王子和牧羊人
    level: medium
    source: La Fontaine, The Merchant, the Noble, the Shepherd and the King's Son
    scenes: |
      @ beach merchant knight prince shepherd
      A ship sank, and four men swam to a strange shore. | 一艘船沉了，四个人游到一片陌生的海岸。
      They were a merchant, a knight, a prince and a shepherd. | 他们是商人、骑士、王子和牧羊人。
      They had no money and nothing to eat. | 他们没有钱，也没有吃的。
      @ beach merchant idea knight prince
      "I will teach sums," said the merchant. "People pay monthly for that." | 商人说：“我可以教算术，每个月都能收学费。”
      "I will teach people how to rule," said the prince. | 王子说：“我可以教人治理国家。”
      "And I will teach them about flags and shields," said the knight. | 骑士说：“我可以教人认旗帜和盾徽。”
      @ beach prince question shepherd speech
      "Fine plans," said the shepherd. "But a month has thirty days." | 牧羊人说：“主意都不错，可一个月有三十天呢。”
      "What shall we eat tonight?" | “今晚我们吃什么？”
      Nobody knew. | 谁也答不上来。
      @ forest shepherd sticks
      So he went into the woods and gathered sticks. | 于是他走进树林去捡柴。
      He sold them in town and came back with bread. | 他到城里卖了柴，带着面包回来。
      @ beach prince merchant bread shepherd
      That night, three clever men thanked one pair of busy hands. | 那天晚上，三个聪明人都感谢那一双勤劳的手。
  - id: cobbler-and-rich-man
    title: The Cobbler and the Rich Man
    translation: 鞋匠和财主
    level: medium
    source: La Fontaine, The Cobbler and the Financier
    scenes: |
      @ workshop craftsman music shoe
      A poor cobbler sang from morning to night. | 一个穷鞋匠从早到晚唱着歌。
      His rich neighbour never sang, and could hardly sleep. | 他那有钱的邻居从不唱歌，觉也睡不好。
      @ village craftsman gold merchant
      "How much do you earn in a year?" asked the rich man. | 财主问：“你一年挣多少钱？”
      "I never count. Each day brings its bread." | “我从来不算，每天有饭吃就行。”
      "Then take these hundred gold coins, and keep them safe." | “那这一百个金币给你，好好收着吧。”
      @ night-cottage craftsman surprise gold cat
      The cobbler hid the gold under his floor. | 鞋匠把金币藏在了地板下。
      That night, he lay awake, listening for thieves. | 那天夜里，他睁着眼，听有没有小偷。
      When the cat moved, he thought she was taking it. | 猫一动，他就以为猫在偷钱。
      By day, he watched the door and forgot to sing. | 白天，他盯着门口，连歌也忘了唱。
      @ village craftsman gold merchant question
      After a week, he ran to his neighbour's house. | 一个星期后，他跑到邻居家。
      "Here is your money," he said. | 他说：“你的钱还给你。”
      "Give me back my songs and my sleep!" | “把我的歌声和安稳觉还给我吧！”
  - id: fussy-heron
    title: The Fussy Heron
    translation: 挑剔的鹭鸶
    level: short
    source: La Fontaine, The Heron
    scenes: |
      @ river heron carp
      A heron walked beside a clear river. | 鹭鸶沿着清澈的小河散步。
      Big, fat fish swam past his feet. | 又大又肥的鱼从他脚边游过。
      "It's not lunchtime yet," he said. | 他说：“还没到午饭时间呢。”
      @ river heron little-fish
      At lunchtime, only small fish came. | 到了中午，游来的只有小鱼。
      "Those? For a heron like me? Never!" | “这种鱼？给我吃？休想！”
      Later, there were only tiny ones. | 再后来，只剩下小鱼苗了。
      "I won't open my beak for that." | “为这个，我连嘴都懒得张。”
      @ night-pond heron tears snail
      By night, there were no fish at all. | 到了晚上，一条鱼也没有了。
      He was very glad to find a snail. | 找到一只蜗牛，他就高兴得不得了。
  - id: young-mouse-goes-out
    title: The Young Mouse Goes Out
    translation: 小老鼠见世面
    level: medium
    source: La Fontaine, The Cockerel, the Cat and the Young Mouse
    scenes: |
      @ cottage mouse surprise brown-mouse
      A young mouse came running home from his first walk. | 小老鼠第一次出门，一路跑着回了家。
      "Mother, I met two animals!" he said. | 他说：“妈妈，我遇见了两只动物！”
      @ farm mouse surprise rooster
      "One was a terrible monster, with red meat on his head." | “一只是可怕的怪物，头上顶着一块红肉。”
      "He beat his sides with his arms and screamed at me." | “他用胳膊拍着身子，冲我大叫。”
      @ farm mouse heart cat
      "But the other was so sweet and gentle." | “另一只却又可爱又温柔。”
      "She had soft fur, a long tail, and ears like ours." | “她有软软的毛、长长的尾巴，耳朵跟我们的很像。”
      "She smiled at me with her shining eyes." | “她用亮闪闪的眼睛对我笑。”
      "I was going to say hello, but the monster frightened me away." | “我正要去问好，却被那个怪物吓跑了。”
      @ cottage mouse brown-mouse speech
      His mother held him tight. | 妈妈紧紧搂住了他。
      "Your monster is only a rooster, who never hurts us." | “那个怪物只是公鸡，他从不伤害我们。”
      "Your sweet friend is the cat." | “你那位可爱的朋友是猫。”
      "And she was smiling at her lunch!" | “她是在对着自己的午饭笑呢！”
  - id: who-gets-oyster
    title: Who Gets the Oyster?
    translation: 牡蛎归谁
    level: short
    source: La Fontaine, The Oyster and the Litigants
    scenes: |
      @ beach traveller clam man
      Two travellers found one oyster. | 两个行人发现了一只牡蛎。
      "I saw it first!" said one. | 一个说：“是我先看见的！”
      "I smelled it first!" said the other. | 另一个说：“是我先闻到的！”
      @ beach traveller clam man judge
      They argued until a judge came by. | 他们吵个不停，这时来了一位法官。
      "Please decide for us," they said. | 他们说：“请您给评评理。”
      The judge opened the oyster carefully. | 法官小心地撬开牡蛎。
      Then he swallowed it. | 然后一口吞了下去。
      @ beach traveller surprise shell judge
      He wiped his mouth and looked serious. | 他擦擦嘴，一脸严肃。
      "You each get one shell," he said. | 他说：“你们一人得一片壳。”
      "That is perfectly fair. Good day!" | “非常公平，再见！”
  - id: job-for-everyone
    title: A Job for Everyone
    translation: 狮子出征
    level: short
    source: La Fontaine, The Lion Going to War
    scenes: |
      @ savanna lion elephant bear fox
      King Lion was getting his army ready. | 狮子大王在组建军队。
      The elephant would carry the heavy things. | 大象负责搬运重物。
      The bear would fight. The fox would plan. | 熊负责打仗，狐狸负责出主意。
      @ savanna bear speech donkey hare
      "Send these two home," said the bear. | 熊说：“让这两个回家吧。”
      "The donkey is slow and noisy." | “驴又慢又吵。”
      "The hare just runs away." | “野兔只会逃跑。”
      @ savanna lion donkey trumpet hare
      "No, I need them both," said the king. | 大王说：“不，他们俩我都要。”
      "That loud voice will be our trumpet." | “那副大嗓门就是我们的军号。”
      "And those fast legs will carry my letters." | “那几条快腿正好替我送信。”
  - id: hares-ears
    title: The Hare's Ears
    translation: 野兔的耳朵
    level: short
    source: La Fontaine, The Ears of the Hare
    scenes: |
      @ savanna lion anger goat
      A goat's horn once hurt the lion. | 有一次，山羊的角碰伤了狮子。
      "Everyone with horns must leave!" he roared. | 他吼道：“长角的都得离开！”
      Off went the goats, bulls and deer. | 山羊、公牛和鹿都走了。
      @ meadow hare surprise cricket
      The hare saw the shadow of his ears. | 野兔看见了自己耳朵的影子。
      They looked long and pointed. | 又长又尖。
      "Goodbye," he told the cricket. | 他对蟋蟀说：“再见了。”
      @ road hare sack cricket question
      "But those are ears!" said the cricket. | 蟋蟀说：“可那是耳朵呀！”
      "I know that," said the hare. | 野兔说：“我知道。”
      "But what if the king calls them horns?" | “可要是大王说它们是角呢？”
      "Who will dare to say he's wrong?" | “谁敢说他不对？”
  - id: rat-and-elephant
    title: The Rat and the Elephant
    translation: 老鼠和大象
    level: short
    source: La Fontaine, The Rat and the Elephant
    scenes: |
      @ indian-palace rat elephant
      A crowd cheered the king's elephant. | 人群在为国王的大象欢呼。
      A rat was very annoyed. | 一只老鼠很不服气。
      "Why look at him? He's only big." | “看他干什么？他不过是个头大。”
      @ indian-palace rat speech elephant
      "I have four legs too." | “我也有四条腿。”
      "I'm grey, and my tail is nicer." | “我也是灰色的，尾巴还更好看。”
      "Really, we are just the same!" | “说真的，我们完全一样！”
      @ indian-palace rat surprise cat elephant
      The queen's cat was riding on the elephant. | 王后的猫正坐在象背上。
      She saw the rat and jumped down. | 她看见老鼠，跳了下来。
      He quickly learned one difference. | 老鼠马上明白了一个区别。
      Cats do not chase elephants. | 猫是不追大象的。
  - id: rat-in-cheese
    title: The Rat in the Cheese
    translation: 奶酪里的老鼠
    level: short
    source: La Fontaine, The Rat Who Retired from the World
    scenes: |
      @ cottage rat cheese
      A rat said he wanted a simple life. | 一只老鼠说他想过清苦的日子。
      So he moved into a huge cheese. | 于是他搬进了一块巨大的奶酪。
      He soon grew very round. | 他很快就胖得圆滚滚的。
      @ cottage rat cheese mouse tears
      One day, his hungry neighbours knocked. | 一天，挨饿的邻居们来敲门。
      "The cats have taken all our food." | “猫把我们的粮食全抢走了。”
      "Can you spare us a little?" | “你能分给我们一点儿吗？”
      @ cottage rat speech cheese mouse
      "What can a poor rat give?" he sighed. | 他叹道：“我一只穷老鼠，能给什么呢？”
      "But I will think of you kindly." | “不过我会为你们祝福的。”
      Then he shut his door of cheese. | 说完，他关上了那扇奶酪做的门。
  - id: animal-in-moon
    title: The Animal in the Moon
    translation: 月亮上的怪兽
    level: short
    source: La Fontaine, An Animal in the Moon
    scenes: |
      @ night-sky old-man telescope moon
      A wise man looked through his new telescope. | 一位学者用新望远镜看天。
      "There's a monster on the moon!" he cried. | 他叫道：“月亮上有一头怪兽！”
      "It has whiskers and a long tail!" | “它有胡子，还有长尾巴！”
      @ night-sky old-man telescope king surprise
      The king himself came to see. | 国王也亲自来看。
      "It's bigger than a mountain!" | “它比山还大！”
      "Something terrible is going to happen," people said. | 人们说：“要出大事了。”
      @ night-sky king telescope mouse
      Then the telescope went "Squeak!" | 这时，望远镜“吱”地叫了一声。
      They opened it, and out ran a mouse. | 他们打开一看，跑出来一只老鼠。
      How everybody laughed! | 大家笑得前仰后合！
  - id: visit-in-night
    title: A Visit in the Night
    translation: 两个朋友
    level: medium
    source: La Fontaine, The Two Friends
    scenes: |
      @ night-village man door
      A man ran to his friend's house in the night. | 一个人半夜跑到朋友家。
      He knocked until everybody woke up. | 他不停地敲门，把全家都敲醒了。
      @ night-cottage man young-man gold sword
      His friend hurried down with a purse and a sword. | 朋友拿着钱袋和剑，急忙跑下楼。
      "You never come at this hour," he said. | 他说：“你从不在这个时候来。”
      "Have you lost your money? Take mine." | “是钱丢了吗？把我的拿去。”
      "Is someone after you? I will stand beside you." | “是有人追你吗？我和你一起对付他。”
      "Are you lonely? Stay here with us." | “是觉得孤单吗？就住在我们这儿吧。”
      @ night-cottage man speech young-man question
      "No, no, I need nothing," said the man. | 那人说：“不，不，我什么也不缺。”
      "I had a dream, and in it you looked sad." | “我做了个梦，梦见你很难过。”
      "I was afraid it might be true, so I ran here." | “我怕是真的，就跑来了。”
      @ night-cottage man heart young-man tea
      His friend put down the purse and the sword. | 朋友放下钱袋和剑。
      He made some tea, and they talked until morning. | 他泡了茶，两个人一直聊到天亮。
      Which of them was the better friend, do you think? | 你觉得，他们俩谁更够朋友呢？
  - id: two-pigeons
    title: The Two Pigeons
    translation: 两只鸽子
    level: medium
    source: La Fontaine, The Two Pigeons
    scenes: |
      @ garden pigeon pigeon nest
      Two pigeons were the best of friends. | 两只鸽子是最要好的朋友。
      But one of them wanted to see the world. | 可其中一只想去看看世界。
      "Must you go?" asked the other. "I shall worry so." | 另一只问：“非去不可吗？我会很担心的。”
      "Only for three days, and I'll bring you such stories!" | “只去三天，我会带回好多故事！”
      @ forest pigeon tears rain
      He had not gone far when a storm soaked him. | 他没飞多远，就被暴雨淋透了。
      Then he saw some corn, but it lay under a net. | 后来他看见一些玉米，可那上面张着网。
      He tore himself free and lost half his tail. | 他拼命挣脱，尾巴上的毛掉了一半。
      @ sky pigeon surprise hawk
      A hawk chased him over the hills. | 老鹰追着他飞过了一座座山。
      When he stopped to rest, a boy threw a stone. | 他刚停下来歇一歇，一个男孩又扔来石头。
      @ garden pigeon heart pigeon nest
      That evening, he limped home with one wing hanging down. | 那天傍晚，他耷拉着一只翅膀，一瘸一拐地回了家。
      His friend did not say, "I told you so." | 朋友没有说“我早告诉过你”。
      She just moved over and made room in the nest. | 她只是挪了挪，在窝里给他腾出地方。
  - id: old-man-plants-tree
    title: The Old Man Plants a Tree
    translation: 种树的老人
    level: short
    source: La Fontaine, The Old Man and the Three Young Men
    scenes: |
      @ field old-man seedling
      A man of eighty was planting trees. | 一位八十岁的老人在种树。
      Three young men stopped and laughed. | 三个年轻人停下来笑他。
      @ field old-man seedling young-man man
      "Those will take twenty years to grow." | “这些树要二十年才能长成。”
      "You will never taste the fruit!" | “你是吃不到果子的！”
      "Who knows how long anyone has?" he said. | 他说：“谁知道自己还有多少日子呢？”
      @ field old-man heart seedling
      "My grandchildren will sit in this shade." | “我的孙子孙女会在这树荫下乘凉。”
      "I can picture them now." | “我现在就想得出那情景。”
      "That's a fruit I can taste today." | “这就是我今天能尝到的果子。”
      @ garden girl apple-tree boy
      His trees are still giving apples. | 他种的树，至今还在结苹果。
  - id: gardener-and-lord
    title: The Gardener and the Lord
    translation: 园丁和老爷
    level: medium
    source: La Fontaine, The Gardener and His Lord
    scenes: |
      @ garden farmer cabbage hare
      A man had the neatest little garden in the village. | 一个人有全村最整齐的小菜园。
      But a hare kept nibbling his cabbages. | 可一只野兔总来啃他的卷心菜。
      So he went to ask the lord for help. | 他就去请老爷帮忙。
      "I'll get rid of it tomorrow," said the lord. | 老爷说：“我明天就去收拾它。”
      @ cottage farmer feast merchant hunter
      He came with twenty men, ten horses and thirty dogs. | 他带来了二十个人、十匹马和三十条狗。
      "First, breakfast!" he said, and they emptied the kitchen. | 他说：“先吃早饭！”他们把厨房吃了个空。
      @ garden merchant horse dog hare
      Then the horns blew, and the hunt began. | 接着号角吹响，打猎开始了。
      The horses galloped over the beans. | 马从豆子上踏过。
      The dogs dug up the carrots. | 狗把胡萝卜刨了出来。
      The hare slipped out through the hedge, and they crashed after it. | 野兔钻出篱笆，他们也撞破篱笆追了出去。
      @ field farmer tears cabbage
      The man looked at what was left. | 那人看着剩下的一片狼藉。
      "One hour of help," he said. | 他说：“才帮了一个钟头的忙。”
      "A hundred hares couldn't do this in a hundred years!" | “一百只兔子一百年也糟蹋不成这样！”
  - id: dog-and-basket
    title: The Dog and the Basket
    translation: 送饭的狗
    level: short
    source: La Fontaine, The Dog Who Carried His Master's Dinner
    scenes: |
      @ village dog basket
      Every day, a dog carried his master's lunch. | 一只狗每天给主人送午饭。
      It smelled good, but he never touched it. | 饭菜很香，可他从来不碰。
      @ road dog anger basket white-dog
      One day, a strange dog grabbed the basket. | 一天，一只陌生的狗来抢篮子。
      He fought bravely, but more dogs came. | 他勇敢地搏斗，可狗越来越多。
      "I can't stop them all," he thought. | 他想：“我拦不住他们了。”
      "So I may as well have some." | “那我不如也吃一份。”
      @ road dog meat white-dog
      He took the biggest piece himself. | 他自己叼走了最大的一块。
      @ field dog tears basket farmer
      Then he had to deliver the empty basket. | 然后，他还得把空篮子送去。
      He could not look at his master. | 他不敢抬头看主人。
  - id: fox-and-turkeys
    title: The Fox and the Turkeys
    translation: 狐狸和火鸡
    level: short
    source: La Fontaine, The Fox and the Turkeys
    scenes: |
      @ night-forest fox tree turkey turkey
      Some turkeys sat safely in a tree. | 几只火鸡安安稳稳地待在树上。
      The fox below could not reach them. | 树下的狐狸够不着他们。
      @ night-forest fox music tree turkey
      So he began a show in the moonlight. | 他就在月光下表演起来。
      He danced, he rolled, he played dead. | 他又跳舞，又打滚，又装死。
      He spun his tail round and round. | 他把尾巴转了一圈又一圈。
      The turkeys dared not look away. | 火鸡们一刻也不敢移开眼睛。
      @ night-forest fox tree turkey dizzy
      They watched until they were dizzy. | 他们看得头晕眼花。
      Then down they fell, one after another. | 然后一只接一只地掉了下来。
      If only they had gone to sleep! | 他们要是早点儿睡觉就好了！
  - id: read-my-shoe
    title: Read My Shoe
    translation: 马蹄上的名字
    level: short
    source: La Fontaine, The Fox, the Wolf and the Horse
    scenes: |
      @ meadow fox wolf horse
      A fox and a wolf met a horse. | 狐狸和狼遇见了一匹马。
      They had never seen one before. | 他们以前从没见过马。
      "What is your name, sir?" they asked. | 他们问：“先生，您叫什么名字？”
      "It's written on my back shoe," he said. | 马说：“就写在我的后蹄铁上。”
      @ meadow fox wolf sparkles horse
      "I never went to school," said the fox. | 狐狸说：“我没上过学。”
      "But Wolf is a wonderful reader." | “不过狼可会认字了。”
      The proud wolf bent down to look. | 狼得意地把鼻子凑了过去。
      @ meadow fox wolf dizzy horse
      Thump! He flew across the field. | 咚！他飞到了草地的另一头。
      "What did it say?" asked the fox. | 狐狸问：“上面写的什么？”
  - id: donkey-and-hungry-dog
    title: The Donkey and the Hungry Dog
    translation: 驴和饿狗
    level: short
    source: La Fontaine, The Donkey and the Dog
    scenes: |
      @ meadow donkey basket dog
      A donkey carried a basket of bread. | 驴驮着一篮面包。
      While his master slept, he ate grass. | 主人睡着了，他就吃起草来。
      "I'm so hungry," said the dog. | 狗说：“我好饿。”
      "Please bend down, so I can reach." | “请你蹲低一点儿，让我够着篮子。”
      @ meadow donkey herb dog tears
      "Wait until the master wakes," said the donkey. | 驴说：“等主人醒了再说吧。”
      And he went on eating. | 说完他接着吃草。
      @ meadow dog donkey surprise wolf
      Just then, a wolf came along. | 就在这时，狼来了。
      "Help me, friend!" cried the donkey. | 驴叫道：“朋友，救救我！”
      "Wait until the master wakes," said the dog. | 狗说：“等主人醒了再说吧。”
  - id: man-who-ran-after-luck
    title: The Man Who Ran After Luck
    translation: 追赶好运的人
    level: medium
    source: La Fontaine, The Man Who Ran After Fortune
    scenes: |
      @ village young-man man house
      Two friends lived in a quiet village. | 两个朋友住在一个安静的村子里。
      "Lady Luck never comes here," said one. "Let's go and find her." | 一个说：“好运女神从不来这儿，我们去找她吧。”
      "You go," said the other. "I like it at home." | 另一个说：“你去吧，我喜欢待在家里。”
      @ palace young-man question soldier
      So the first man went to the king's palace. | 第一个人就去了王宫。
      "She was here yesterday," said the guard. | 卫兵说：“她昨天还在这儿。”
      @ stormy-sea young-man surprise wind
      He sailed through storms to India. | 他顶着风暴，坐船到了印度。
      "She has just left for Japan," people told him. | 人们告诉他：“她刚去了日本。”
      @ japanese-village young-man tears japanese-man
      In Japan, he missed her by an hour. | 到了日本，他又晚了一个钟头。
      At last, his money and his shoes were both worn out. | 最后，他的钱花光了，鞋也磨破了。
      "I only want to see my village again," he said. | 他说：“我只想再看看我的村子。”
      @ village young-man surprise goddess house
      He came home and went to visit his friend. | 他回到家乡，去看望朋友。
      The friend was fast asleep. | 朋友睡得正香。
      And there on his doorstep sat Lady Luck. | 好运女神就坐在他家的门槛上。
  - id: farmer-who-chose-weather
    title: The Farmer Who Chose the Weather
    translation: 自己管天气的农夫
    level: medium
    source: La Fontaine, Jupiter and the Farmer
    scenes: |
      @ field farmer zeus
      "I could grow better wheat if I chose the weather." | “要是天气由我来定，我准能种出更好的麦子。”
      So said a farmer, and the king of the gods heard him. | 一个农夫这样说，被众神之王听见了。
      "Very well," he said. "Try it for a year." | 他说：“好吧，让你试一年。”
      @ field farmer seedling rain
      The farmer was delighted. | 农夫高兴极了。
      "Rain!" he called, and it rained on his field. | 他喊“下雨”，他的田里就下雨。
      "Sun!" he called, and out it came. | 他喊“出太阳”，太阳就出来。
      He changed the weather ten times a day. | 他一天要换十次天气。
      His neighbours just took whatever came. | 邻居们呢，来什么天气就是什么天气。
      @ field farmer tears man wheat
      At harvest time, their barns were full. | 到了收获的时候，邻居们的粮仓都满了。
      His own wheat was thin and empty. | 他自己的麦穗却又瘦又瘪。
      He tried a second year, and it was even worse. | 他又试了一年，结果更糟。
      @ field farmer zeus sun
      "Please take the weather back," he said. | 他说：“请把天气收回去吧。”
      "It is much harder than it looks!" | “这事可比看上去难多了！”
  - id: shepherds-secret-box
    title: The Shepherd's Secret Box
    translation: 牧羊人的箱子
    level: medium
    source: La Fontaine, The Shepherd and the King
    scenes: |
      @ meadow shepherd sheep king
      A king saw how well a shepherd cared for his sheep. | 国王看见一个牧羊人把羊照料得很好。
      "Come and care for my people," he said. | 他说：“来替我照料百姓吧。”
      So the shepherd became a judge, and a very fair one. | 牧羊人就当上了法官，而且十分公正。
      @ palace-hall merchant speech king
      But the lords at the palace were jealous. | 可宫里的贵族们嫉妒他。
      "He is stealing your gold," they whispered. | 他们悄悄说：“他在偷您的金子。”
      "He keeps it in a box with ten locks." | “就藏在一只上了十把锁的箱子里。”
      @ palace-hall shepherd box king anger
      "Open that box," ordered the king. | 国王下令：“把箱子打开。”
      One by one, the locks came off, and everyone leaned closer. | 锁一把一把地打开，大家都凑了过来。
      @ palace-hall shepherd coat flute king
      Inside lay an old coat, a hat and a wooden flute. | 里面是一件旧外衣、一顶帽子和一支木笛。
      "These are my treasures," said the shepherd. | 牧羊人说：“这些就是我的宝贝。”
      "I kept them to remember who I am." | “我留着它们，是为了记住自己是谁。”
      @ meadow shepherd music sheep
      He put on the coat and walked back to his hills. | 他穿上旧外衣，走回了他的山冈。
  - id: owls-beautiful-children
    title: The Owl's Beautiful Children
    translation: 猫头鹰的漂亮孩子
    level: medium
    source: La Fontaine, The Eagle and the Owl
    scenes: |
      @ forest eagle owl
      The eagle and the owl agreed to be friends. | 老鹰和猫头鹰讲好了做朋友。
      "I will never touch your children," the eagle promised. | 老鹰保证：“我绝不碰你的孩子。”
      "But how will I know them?" | “可我怎么认出他们呢？”
      "Easily," said the owl. "They are the prettiest in the forest." | 猫头鹰说：“很容易，森林里最漂亮的就是。”
      "They have lovely faces and voices like bells." | “他们脸蛋可爱，声音像银铃。”
      @ night-forest eagle question nest
      One evening, the eagle found a nest. | 一天傍晚，老鹰发现了一个鸟窝。
      In it sat three grey, bumpy things, screeching horribly. | 里面蹲着三个灰不溜秋的小东西，叫得难听极了。
      "These can't be hers," he said, and picked up the nest. | “这不会是她的孩子。”他说着，抓起了鸟窝。
      @ night-forest eagle surprise nest owl
      Just then, the owl came home. | 就在这时，猫头鹰回来了。
      "My beautiful babies!" she screamed. "You promised!" | 她尖叫：“我漂亮的宝宝！你答应过的！”
      @ night-forest eagle nest owl heart
      The eagle put them down and stared. | 老鹰把他们放下，看得直发愣。
      "Next time, tell me what they look like," he said. | 他说：“下回，请告诉我他们到底长什么样。”
      "Not what they look like to their mother!" | “别说他们在妈妈眼里长什么样！”
  - id: loud-stream-and-quiet-river
    title: The Loud Stream and the Quiet River
    translation: 急流和深河
    level: short
    source: La Fontaine, The Torrent and the River
    scenes: |
      @ river traveller horse thief
      A rider was running from some robbers. | 一个骑马的人正在躲强盗。
      He came to a roaring mountain stream. | 他来到一条咆哮的山溪前。
      Shaking with fear, he rode in. | 他战战兢兢地骑马下了水。
      The water only reached his horse's knees! | 水竟然只到马的膝盖！
      @ river traveller horse
      Next he came to a smooth, silent river. | 接着，他来到一条平静无声的河边。
      "This one will be easy," he laughed. | 他笑道：“这条就更容易了。”
      @ river traveller tears horse
      Down they went, right over their heads. | 连人带马，一下子没了顶。
      They only just got out again. | 他们好不容易才爬上岸。
      It was the quiet one that was deep. | 不声不响的那条，才是深的。
