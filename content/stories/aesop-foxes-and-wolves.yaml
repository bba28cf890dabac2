id: aesop-foxes-and-wolves
title: Foxes and Wolves
translation: 狐狸和狼
collection: fables
cover: {color: coral, sprites: [fox, wolf]}
stories:
  - id: fox-without-tail
    title: The Fox Without a Tail
    translation: 断尾的狐狸
    level: short
    source: Perry 17
    scenes: |
      @ forest fox tears trap
      A fox lost his tail in a trap. | 一只狐狸被夹子夹断了尾巴。
      He hid behind the bushes for days. | 他在灌木丛后躲了好几天。
      "Everyone will laugh at me," he thought. | 他想：“大家都会笑话我的。”
      @ forest fox bush fox fox
      Then he called the foxes to a meeting. | 后来，他把狐狸们叫来开会。
      "Tails are heavy and silly," he said. | 他说：“尾巴又重又难看。”
      "They get wet, and they get dirty." | “还会弄湿，会弄脏。”
      "Let's all cut them off!" | “我们都把尾巴剪掉吧！”
      @ forest fox surprise bush fox
      An old fox smiled. | 一只老狐狸笑了。
      "Turn round, please," she said. | 她说：“请你转过身去。”
      "Would you say that if you had one?" | “你要是还有尾巴，会这么说吗？”
  - id: fox-and-thorn-bush
    title: The Fox and the Thorn Bush
    translation: 狐狸和荆棘
    level: short
    source: Perry 19
    scenes: |
      @ garden fox wall bush
      A fox was climbing over a wall. | 一只狐狸正在翻墙。
      Suddenly her foot slipped. | 忽然，她脚下一滑。
      She caught hold of a thorn bush. | 她一把抓住了一丛荆棘。
      @ garden fox tears bush
      Ouch! Her paws were full of thorns. | 哎哟！她的爪子扎满了刺。
      "I came to you for help," she cried. | 她哭着说：“我是来求你帮忙的。”
      "And now I hurt more than before!" | “可现在我更疼了！”
      @ garden fox bush speech
      "What did you expect?" said the bush. | 荆棘说：“那你还想怎样？”
      "I catch everyone who walks past." | “谁从这儿过，我就扎谁。”
      "You are the first to catch me!" | “自己来抓我的，你还是头一个！”
  - id: fox-and-woodcutter
    title: The Fox and the Woodcutter
    translation: 狐狸和樵夫
    level: short
    source: Perry 22
    scenes: |
      @ forest fox woodcutter hut
      "Hide me!" a fox begged a woodcutter. | 狐狸求樵夫：“让我躲一躲吧！”
      The man let her into his hut. | 樵夫让她进了小屋。
      @ forest hunter woodcutter hut
      Soon a hunter ran up. | 不一会儿，猎人跑来了。
      "Have you seen a fox?" he asked. | 他问：“你看见一只狐狸了吗？”
      "No," said the woodcutter loudly. | 樵夫大声说：“没有。”
      But his finger pointed at the hut. | 可他的手却指着小屋。
      The hunter did not notice, and hurried on. | 猎人没有留意，匆匆走了。
      @ forest fox anger woodcutter
      The fox came out and walked away. | 狐狸出来，转身就走。
      "No thanks for me?" called the woodcutter. | 樵夫喊：“你不谢谢我吗？”
      "I thank your mouth," she said. | 她说：“我谢谢你的嘴。”
      "But I saw your finger." | “可我看见你的手了。”
  - id: fox-and-mask
    title: The Fox and the Mask
    translation: 狐狸和面具
    level: short
    source: Perry 27
    scenes: |
      @ workshop fox mask chest
      A fox crept into an actor's house. | 一只狐狸溜进了演员的家。
      She looked through all his things. | 她把他的东西翻了个遍。
      @ workshop fox surprise mask
      Suddenly she saw a face! | 突然，她看见一张脸！
      It had fine eyes and a golden beard. | 那张脸有漂亮的眼睛和金色的胡子。
      "Good evening, sir," she said. | 她说：“晚上好，先生。”
      The face said nothing. | 那张脸一声不吭。
      @ workshop fox question mask
      She turned it over with her paw. | 她用爪子把它翻了过来。
      It was only a mask, and quite empty. | 原来只是个面具，里面空空的。
      "What a beautiful head!" she laughed. | 她笑道：“多漂亮的脑袋呀！”
      "What a pity it has no brain!" | “可惜没有脑子！”
  - id: crocodiles-fine-family
    title: The Crocodile's Fine Family
    translation: 狐狸和鳄鱼
    level: short
    source: Perry 20
    scenes: |
      @ river crocodile fox
      A crocodile loved talking about his family. | 鳄鱼最爱夸耀自己的家族。
      "We are very famous," he told a fox. | 他对狐狸说：“我们家可有名了。”
      @ river crocodile trophy fox
      "My grandfather was a great runner." | “我爷爷是赛跑健将。”
      "My father won every jumping prize." | “我爸爸包揽了所有的跳高奖。”
      "And I do sports all day long." | “我呢，从早到晚都在锻炼。”
      @ river crocodile question fox
      The fox looked at his short legs. | 狐狸看了看他的小短腿。
      She looked at his dry, cracked skin. | 又看了看他干裂的皮。
      "Yes, I can see that," she said. | 她说：“嗯，看得出来。”
      "All that sport has cracked your skin!" | “你练得太狠，皮都裂开了！”
  - id: boar-sharpens-his-tusks
    title: The Boar Sharpens His Tusks
    translation: 野猪和狐狸
    level: short
    source: Perry 224
    scenes: |
      @ forest boar tree fox
      A boar stood beside a tree. | 一头野猪站在树旁。
      He was rubbing his tusks on it. | 他正在树干上磨獠牙。
      A fox stopped to watch. | 一只狐狸停下来看。
      @ forest boar fox question
      "Why work on such a lovely day?" | “天气这么好，干吗还干活？”
      "I see no hunters and no dogs." | “我没看见猎人，也没看见猎狗。”
      "Come and lie in the sun!" | “来晒晒太阳吧！”
      @ forest boar sparkles tree fox
      The boar went on rubbing. | 野猪接着磨牙。
      "One day the hunters will come," he said. | 他说：“猎人总有一天会来的。”
      "Will they wait while I get ready?" | “到那时，他们会等我磨好牙吗？”
  - id: dog-rooster-and-fox
    title: The Dog, the Rooster and the Fox
    translation: 狗、公鸡和狐狸
    level: short
    source: Perry 252
    scenes: |
      @ night-forest dog tree rooster
      A dog and a rooster were travelling. | 狗和公鸡结伴旅行。
      At night, the rooster flew into a tree. | 夜里，公鸡飞上了树。
      The dog slept in a hole below. | 狗睡在下面的树洞里。
      @ forest fox tree rooster music
      In the morning, the rooster crowed. | 早上，公鸡打鸣了。
      A hungry fox came running. | 一只饿狐狸跑了过来。
      "What a voice! Come down, dear friend." | “多好的嗓子！下来吧，亲爱的朋友。”
      "Gladly," said the rooster. | 公鸡说：“好呀。”
      "Just ask my doorman to open the door." | “先请我的看门人开开门吧。”
      @ forest fox surprise dog anger
      The fox knocked on the tree. | 狐狸敲了敲树干。
      Out jumped the dog! | 狗猛地跳了出来！
      The fox did not stay for breakfast. | 狐狸哪还顾得上吃早饭呀。
  - id: foxs-good-news
    title: The Fox's Good News
    translation: 狐狸的好消息
    level: short
    source: La Fontaine, The Cock and the Fox
    scenes: |
      @ farm fox tree rooster
      A rooster sat high in a tree. | 公鸡高高地站在树上。
      "Good news!" called a fox from below. | 狐狸在下面喊：“好消息！”
      "From today, all animals are friends." | “从今天起，所有的动物都是朋友了。”
      "Come down and give me a hug!" | “快下来，和我拥抱一下吧！”
      @ farm fox tree rooster idea
      The rooster looked far down the road. | 公鸡朝大路远处望了望。
      "Wonderful! I can see two dogs coming." | “太好了！我看见两只狗跑来了。”
      "They will want a hug too." | “他们也想拥抱一下呢。”
      @ road fox surprise rooster
      "I must go," said the fox. | 狐狸说：“我得走了。”
      "Why? Aren't we all friends?" | “为什么？大家不都是朋友吗？”
      "Perhaps they haven't heard the news!" | “他们也许还没听到这个消息！”
  - id: fox-and-hedgehog
    title: The Fox and the Hedgehog
    translation: 狐狸和刺猬
    level: short
    source: Perry 427
    scenes: |
      @ river fox mosquito mosquito
      A tired fox lay by the river. | 一只累坏了的狐狸躺在河边。
      She was stuck in the mud. | 她陷在泥里，动弹不得。
      Mosquitoes came and bit her all over. | 蚊子飞来，叮了她一身。
      @ river fox mosquito hedgehog
      A kind hedgehog saw her. | 好心的刺猬看见了她。
      "Shall I chase them away?" he asked. | 他问：“我帮你把它们赶走吧？”
      "No, please don't!" said the fox. | 狐狸说：“别，千万别赶！”
      @ river fox hedgehog question
      "Why ever not?" | “这是为什么？”
      "These ones are full now," she said. | 她说：“这些已经吃饱了。”
      "They hardly bite at all." | “它们不怎么叮了。”
      "If they go, hungry ones will come!" | “它们一走，饿着的就该来了！”
  - id: fox-in-river
    title: The Fox in the River
    translation: 河里的狐狸
    level: short
    source: Perry 232
    scenes: |
      @ river fox fox fox
      Some thirsty foxes came to a river. | 几只口渴的狐狸来到河边。
      The water was fast, so nobody went in. | 水流很急，谁也不敢下去。
      @ river fox speech fox
      "What babies you are!" said one. | 其中一只说：“你们真是胆小鬼！”
      "Watch me!" And in he jumped. | “看我的！”说着他就跳了下去。
      At once the river carried him off. | 河水一下子就把他冲走了。
      @ river fox surprise wave fox
      "Come back!" called his friends. | 朋友们喊：“回来呀！”
      "Show us where to drink!" | “告诉我们在哪儿喝水！”
      The fox was too proud to shout "Help". | 这只狐狸太要面子，不肯喊“救命”。
      "Later!" he called, spinning round and round. | 他一边打转一边喊：“回头再说！”
      "I have some business in town!" | “我要进城办点儿事！”
  - id: wolf-and-crane
    title: The Wolf and the Crane
    translation: 狼和鹤
    level: short
    source: Perry 156
    scenes: |
      @ forest wolf tears bone
      A bone stuck in a wolf's throat. | 一根骨头卡在了狼的喉咙里。
      He could not eat or sleep. | 他吃不下，也睡不着。
      @ river wolf crane
      "Pull it out," he begged a crane. | 他求鹤：“帮我把它取出来吧。”
      "I will give you a fine present." | “我会送你一份厚礼。”
      She put her head between his teeth. | 鹤把头伸进他的嘴里。
      Carefully, she pulled out the bone. | 她小心地把骨头取了出来。
      @ river wolf bone crane question
      "Now, where is my present?" she asked. | 她问：“好了，我的礼物呢？”
      The wolf grinned. | 狼咧嘴一笑。
      "Your head was in a wolf's mouth." | “你的脑袋进过狼的嘴。”
      "And you got it back! Isn't that enough?" | “居然还能收回去！这还不够吗？”
  - id: dogs-collar
    title: The Dog's Collar
    translation: 狼和家狗
    level: medium
    source: Perry 346
    scenes: |
      @ night-forest wolf dog
      One cold night, a thin wolf met a fat, shiny dog. | 一个寒冷的夜晚，一只瘦狼遇见一只油光发亮的胖狗。
      "How well you look!" said the wolf. "I haven't eaten for days." | 狼说：“你气色真好！我都好几天没吃东西了。”
      "Then come and work for my master," said the dog. | 狗说：“那就来给我的主人干活吧。”
      @ night-forest wolf heart meat dog
      "You only have to bark at thieves." | “你只要冲小偷叫几声就行。”
      "You'll get meat every day, and a warm, dry bed." | “天天有肉吃，还有暖和干爽的窝。”
      The wolf nearly cried with joy, and they set off together. | 狼高兴得快哭了，他们就一起上了路。
      @ night-village wolf question dog chain
      Near the village, the wolf noticed something. | 快到村子时，狼发现了一件事。
      "Why is there no fur on your neck?" | “你的脖子上怎么没有毛？”
      "Oh, that's only from my collar. They chain me up by day." | “哦，不过是项圈磨的，白天他们把我拴着。”
      "So you can't run where you like?" | “这么说，你不能想去哪儿就去哪儿？”
      "No, but you soon get used to it." | “不能，不过很快就会习惯的。”
      @ night-forest wolf moon
      "Enjoy your dinner, friend," said the wolf. | 狼说：“朋友，你自己慢慢享用吧。”
      And he ran back to the forest, hungry and free. | 他跑回了森林，饿着肚子，却自由自在。
  - id: wolf-in-sheeps-clothing
    title: The Wolf in Sheep's Clothing
    translation: 披着羊皮的狼
    level: short
    source: Perry 451
    scenes: |
      @ meadow wolf idea sheepskin
      A wolf found an old sheepskin. | 狼捡到一张旧羊皮。
      He put it on and joined the sheep. | 他披上羊皮，混进了羊群。
      Even the shepherd was fooled. | 连牧羊人都被骗过了。
      @ night-village wolf sheep fence shepherd
      That night, he was shut in with them. | 那天晚上，他和羊一起被关进了羊圈。
      "What a dinner I shall have!" he thought. | 他想：“我可以美餐一顿了！”
      But the shepherd wanted a sheep for market. | 可牧羊人正想挑一只羊去卖。
      He felt around for the biggest one. | 他摸黑找那只最大的。
      @ market wolf tears rope shepherd
      He tied it up with strong rope. | 他用结实的绳子把它捆了起来。
      And so the wolf went to market! | 就这样，狼被送到了集市上！
  - id: little-goats-last-dance
    title: The Little Goat's Last Dance
    translation: 小山羊和吹笛子的狼
    level: short
    source: Perry 97
    scenes: |
      @ meadow little-goat wolf
      A little goat was late going home. | 小山羊回家时掉了队。
      A wolf stepped onto the path. | 一只狼拦住了去路。
      "I know you will eat me," she said. | 她说：“我知道你要吃我。”
      "But may I have one last dance?" | “可是，能让我最后跳一支舞吗？”
      @ meadow little-goat wolf music flute
      The wolf took out his flute. | 狼拿出了笛子。
      "Louder, please!" she called, as she danced. | 她边跳边喊：“请再吹响一点儿！”
      Far away, the farm dogs heard the music. | 远处，农场的狗听见了笛声。
      @ meadow little-goat dog wolf surprise
      They came racing over the hill. | 他们翻过山坡，飞奔而来。
      "Silly me!" cried the wolf, running away. | 狼边逃边叫：“我真傻！”
      "I'm a hunter, not a musician!" | “我是打猎的，当什么乐师呀！”
  - id: little-goat-on-roof
    title: The Little Goat on the Roof
    translation: 屋顶上的小山羊
    level: short
    source: Perry 98
    scenes: |
      @ farm little-goat house
      A little goat climbed onto a roof. | 小山羊爬上了屋顶。
      From there, everything looked small. | 从那儿往下看，什么都小小的。
      Even the wolf on the road looked small. | 连路上的狼也显得很小。
      @ farm little-goat speech house wolf
      "Hey, Big Ears!" shouted the goat. | 小山羊喊：“喂，大耳朵！”
      "Who said you could walk here?" | “谁让你从这儿走的？”
      "Go away, or I will chase you!" | “快走开，不然我就来追你了！”
      @ road wolf house little-goat
      The wolf looked up calmly. | 狼不慌不忙地抬起头。
      "That is the roof talking," he said. | 他说：“这话是屋顶替你说的。”
      "Come down and say it again." | “你下来再说一遍。”
      The little goat stayed where he was. | 小山羊一步也没敢动。
  - id: wolf-and-sweet-grass
    title: The Wolf and the Sweet Grass
    translation: 狼和山崖上的羊
    level: short
    source: Perry 157
    scenes: |
      @ mountain goat rock wolf
      A goat was eating on a high rock. | 山羊在高高的山崖上吃草。
      A wolf could not climb up to her. | 狼爬不上去。
      So he used his softest voice. | 于是他用最温柔的声音说话。
      @ mountain goat rock wolf heart
      "Do be careful, dear! You might fall." | “千万小心，亲爱的！你会摔下来的。”
      "I am quite safe, thank you." | “我很安全，谢谢。”
      "But it's so windy up there." | “可上面风多大呀。”
      "And the grass down here is much sweeter." | “再说，下面的草可甜多了。”
      @ mountain goat herb rock wolf
      "How kind," said the goat. | 山羊说：“你真好心。”
      "But whose dinner are you thinking about?" | “可你惦记的是谁的晚饭呢？”
      "Mine, or yours?" | “是我的，还是你的？”
  - id: wolf-and-his-shadow
    title: The Wolf and His Shadow
    translation: 狼和他的影子
    level: short
    source: Perry 260
    scenes: |
      @ savanna wolf sun
      The sun was going down. | 太阳快落山了。
      A wolf saw his shadow on the ground. | 狼看见了地上自己的影子。
      It was as long as ten wolves! | 它足足有十只狼那么长！
      @ savanna wolf sparkles crown
      "I never knew I was so big!" | “没想到我这么高大！”
      "Why should I fear the lion?" | “我干吗要怕狮子？”
      "I ought to be king myself." | “我自己就该当大王。”
      He marched along, looking only at his shadow. | 他大摇大摆地走着，只顾看影子。
      @ savanna wolf surprise lion anger
      Bump! He walked right into the lion. | 砰！他一头撞在了狮子身上。
      One big paw knocked him flat. | 狮子一巴掌就把他打趴下了。
      Now his shadow was very small indeed. | 这下，他的影子可小得很了。
  - id: wolf-at-window
    title: The Wolf at the Window
    translation: 窗外的狼
    level: short
    source: Perry 158
    scenes: |
      @ village wolf house baby
      A hungry wolf passed a cottage. | 一只饿狼路过一间小屋。
      Inside, a baby was crying. | 屋里有个娃娃在哭。
      "Hush, or the wolf can have you!" | “别哭了，再哭就把你送给狼！”
      That was Granny's voice. | 这是奶奶的声音。
      The wolf sat under the window and waited. | 狼就坐在窗下等着。
      @ night-cottage old-woman heart baby
      At night, he heard Granny again. | 到了夜里，他又听见奶奶说话了。
      "Sleep, my love, no wolf shall have you." | “睡吧，宝贝，才不把你给狼呢。”
      "If he comes, we'll let the dogs out." | “他要是敢来，我们就放狗。”
      @ night-forest wolf anger
      The wolf went home, cold and cross. | 狼又冷又气地回家了。
      "These people never mean what they say!" | “这些人，说话从来不算数！”
  - id: dog-who-was-too-thin
    title: The Dog Who Was Too Thin
    translation: 狗和狼的约定
    level: short
    source: Perry 134
    scenes: |
      @ farm dog zzz wolf
      A dog was asleep outside the farm gate. | 一只狗在农场门外睡觉。
      A wolf jumped on him. | 狼扑到了他身上。
      @ farm dog idea wolf
      "Wait! I'm only skin and bone," he cried. | 狗叫道：“等等！我瘦得皮包骨头。”
      "My master is having a wedding soon." | “我的主人马上要办婚宴了。”
      "Come back when I am nice and fat." | “等我吃得胖胖的，你再来吧。”
      The wolf liked this idea and left. | 狼觉得有道理，就走了。
      @ farm dog house wolf
      A week later, he came back. | 一个星期后，他回来了。
      The dog was lying on the roof. | 狗正躺在屋顶上。
      "Come down! You promised!" | “下来！你答应过的！”
      "Next time," said the dog, "don't wait!" | 狗说：“下回呀，你可别再等了！”
  - id: wolf-plays-doctor
    title: The Wolf Plays Doctor
    translation: 狼医生
    level: short
    source: Perry 187
    scenes: |
      @ meadow donkey wolf
      A donkey saw a wolf coming. | 驴看见狼来了。
      She began to walk on three legs. | 她马上装作一瘸一拐的样子。
      "There's a thorn in my foot," she said. | 她说：“我的脚上扎了根刺。”
      "Pull it out before you eat me." | “你先把它拔出来再吃我吧。”
      "It might hurt your throat." | “不然会扎到你的喉咙。”
      @ meadow donkey wolf question
      "Leave it to Doctor Wolf," he said. | 狼说：“交给狼医生吧。”
      He bent down behind her to look. | 他弯下腰，凑到她身后去看。
      @ meadow donkey wolf dizzy
      Bang! She kicked him into a bush. | 砰！她一脚把他踢进了灌木丛。
      "Why did I play doctor?" he groaned. | 他哼哼着：“我干吗要装医生呀？”
      "Father only taught me to hunt!" | “爸爸只教过我打猎！”
  - id: wolf-and-oats
    title: The Wolf and the Oats
    translation: 狼和马
    level: short
    source: Perry 154
    scenes: |
      @ field wolf wheat
      A wolf came to a field of oats. | 狼来到一片燕麦地。
      He tried some and spat them out. | 他尝了一口就吐了。
      Wolves cannot eat oats. | 狼是吃不了燕麦的。
      @ road wolf horse
      Down the road, he met a horse. | 他在路上遇见了一匹马。
      "Friend, I have found some wonderful oats!" | “朋友，我找到了一片上好的燕麦！”
      "I saved them all for you." | “我全给你留着呢。”
      "I just love to hear you chew." | “我就爱听你嚼东西的声音。”
      @ field wolf wheat horse
      The horse was not fooled. | 马可没有上当。
      "You can't eat oats, can you?" he said. | 他说：“你是吃不了燕麦吧？”
      "Or there would be none left for me!" | “不然，哪里还会有我的份儿！”
  - id: drink-for-wolf
    title: A Drink for the Wolf
    translation: 受伤的狼和羊
    level: short
    source: Perry 160
    scenes: |
      @ meadow wolf dizzy sheep
      A wolf lay hurt in the grass. | 一只狼受了伤，躺在草地上。
      The dogs had chased him all night. | 猎狗追了他一整夜。
      Then a sheep came by. | 这时，一只羊走了过来。
      @ river wolf speech sheep
      "Dear sheep, I cannot move," he whispered. | 他小声说：“亲爱的羊，我动不了了。”
      "Please bring me a little water." | “请给我送点儿水来吧。”
      "Only water?" asked the sheep. | 羊问：“只要水吗？”
      "Yes, I can find the meat myself." | “对，肉我自己能找到。”
      @ meadow wolf bush sheep
      The sheep took three steps back. | 羊往后退了三步。
      "I'm sure you can," she said. | 她说：“这我相信。”
      "It would be carrying your water!" | “给你送水的，就是那块肉吧！”
  - id: wolf-who-watched-sheep
    title: The Wolf Who Watched the Sheep
    translation: 狼和牧羊人
    level: short
    source: Perry 234
    scenes: |
      @ meadow wolf sheep shepherd
      A wolf followed some sheep every day. | 一只狼天天跟着羊群。
      He never touched a single one. | 他一只羊也没碰过。
      At first, the shepherd watched him closely. | 起初，牧羊人紧紧盯着他。
      @ meadow wolf shepherd heart sheep
      But weeks passed, and nothing happened. | 可是好几个星期过去，什么事也没有。
      "He's as good as a dog," he thought. | 他想：“他跟牧羊犬一样好。”
      One day, he had to go to town. | 一天，他要进城去。
      "Look after my sheep," he told the wolf. | 他对狼说：“帮我看好羊。”
      @ meadow shepherd tears paw-prints
      When he returned, half of them were gone. | 等他回来，羊少了一半。
      "What a fool I am!" he cried. | 他叫道：“我真糊涂！”
      "Who leaves sheep with a wolf?" | “哪有把羊交给狼的？”
  - id: cheese-in-well
    title: The Cheese in the Well
    translation: 井里的奶酪
    level: medium
    source: Perry 593
    scenes: |
      @ night-village fox well moon
      One night, a fox looked down a well. | 一天夜里，狐狸往井里看。
      There lay a big, round, yellow cheese! | 里面有一块又大又圆的黄奶酪！
      The well had two buckets on one rope. | 井绳的两头各挂着一只水桶。
      He jumped into the top one, and down he went. | 他跳进上面那只桶，落了下去。
      @ night-village fox tears bucket well
      But the cheese was only the moon in the water. | 可那块奶酪只是水里的月亮。
      And now he could not get out. | 这下，他上不去了。
      @ night-village wolf question well
      At last, a wolf put his head over the side. | 终于，一只狼把头探到了井口。
      "What are you doing down there?" he asked. | 他问：“你在下面干什么？”
      "Eating the best cheese in the world," said the fox. | 狐狸说：“在吃世界上最好的奶酪呢。”
      "Look, I have saved some for you." | “瞧，我还给你留了一些。”
      "Just step into that bucket." | “跨进那只桶里就行。”
      @ night-village wolf bucket well fox
      The heavy wolf went down, and the light fox came up. | 狼重，落了下去；狐狸轻，升了上来。
      "Where are you going?" asked the wolf as they passed. | 两只桶交错时，狼问：“你去哪儿？”
      "That's life," said the fox. "One goes up, one goes down!" | 狐狸说：“世事如此，有人上，就有人下！”
  - id: rooster-shuts-his-eyes
    title: The Rooster Shuts His Eyes
    translation: 闭眼唱歌的公鸡
    level: medium
    source: Perry 562
    scenes: |
      @ farm fox rooster
      One morning, a fox slipped into the farmyard. | 一天早上，狐狸溜进了农家院子。
      "Don't run away," he said to the rooster. "I knew your father." | 他对公鸡说：“别跑，我认识你爸爸。”
      "What a singer he was!" | “他唱得可真好！”
      "He always shut his eyes for the high notes. Can you?" | “唱到高音，他总是闭上眼睛，你会吗？”
      @ farm fox rooster music
      The rooster stood on his toes, shut his eyes and sang. | 公鸡踮起脚，闭上眼，唱了起来。
      Snap! The fox grabbed him and ran for the woods. | 狐狸一口叼住他，就往树林里跑。
      @ road farmer anger fox rooster
      The farmer ran after them, shouting, "Stop! That's my rooster!" | 农夫边追边喊：“站住！那是我的公鸡！”
      "How rude he is," said the rooster. | 公鸡说：“他真没礼貌。”
      "Why don't you tell him that I am yours now?" | “你怎么不告诉他，我现在是你的了？”
      "He's mine!" shouted the fox. | 狐狸喊：“他是我的！”
      @ forest fox tears tree rooster
      Out of his mouth flew the rooster, up into a tree. | 公鸡从他嘴里飞出来，飞上了树。
      "I must learn to keep my mouth shut," sighed the fox. | 狐狸叹道：“我得学会闭上嘴。”
      "And I must learn to keep my eyes open," said the rooster. | 公鸡说：“我得学会睁开眼。”
