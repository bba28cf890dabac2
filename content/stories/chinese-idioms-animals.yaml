id: chinese-idioms-animals
title: Birds, Beasts and Fish
translation: 动物成语故事
collection: chinese-idioms
cover: {color: green, sprites: [tiger, donkey]}
stories:
  - id: donkeys-only-trick
    title: The Donkey's Only Trick
    translation: 黔驴技穷
    level: short
    source: 黔驴技穷
    scenes: |
      @ forest tiger surprise donkey
      The tiger had never seen a donkey. | 老虎从没见过驴。
      "What a big monster!" he thought. | 他想：“好大的怪物！”
      "Hee-haw!" cried the donkey. | 驴大叫了一声。
      The tiger ran for his life. | 老虎吓得拼命逃跑。
      @ forest tiger question bush donkey
      Day by day, he crept closer. | 一天又一天，他悄悄靠近。
      At last he gave a little push. | 最后，他轻轻撞了驴一下。
      @ forest tiger donkey anger
      The angry donkey kicked, and that was all. | 驴生气地踢了一脚，就没别的招了。
      "Is that your only trick?" laughed the tiger. | 老虎笑道：“你就这点儿本事？”
      @ forest tiger
      And that was the end of the donkey. | 那头驴就这样完了。
  - id: goose-and-empty-bow
    title: The Goose and the Empty Bow
    translation: 惊弓之鸟
    level: short
    source: 惊弓之鸟
    scenes: |
      @ meadow chinese-archer chinese-emperor wild-goose
      A wild goose flew slowly overhead. | 一只大雁慢慢地从头顶飞过。
      "I need no arrow," said Geng Lei. | 更羸说：“我不用箭就能射下它。”
      @ meadow chinese-archer chinese-emperor surprise
      He pulled his empty bow{b ow1}. | 他拉了一下空弓。
      Twang, down fell the goose! | 嘣，大雁掉了下来！
      "How did you do that?" asked the king. | 魏王问：“你是怎么做到的？”
      @ meadow chinese-archer wild-goose tears chinese-emperor
      "It flew slowly and cried sadly." | “它飞得慢，叫得悲。”
      "So I knew it had been hurt." | “所以我知道它受过伤。”
      "The sound of my bow frightened it." | “弓弦一响，它就害怕了。”
      "It flew too hard, and its wound opened." | “它一使劲飞，伤口就裂开了。”
  - id: look-behind-you-mantis
    title: Look Behind You, Mantis
    translation: 螳螂捕蝉
    level: short
    source: 螳螂捕蝉
    scenes: |
      @ chinese-palace chinese-emperor chinese-young-man
      The King of Wu wanted a war. | 吴王想去打仗。
      "Come and see something," said a young guard. | 一个年轻的侍卫说：“请您来看一看。”
      @ garden sparrow mantis cicada music
      A cicada was singing happily. | 一只蝉正快活地唱歌。
      It did not see the mantis behind it. | 它没看见身后的螳螂。
      The mantis did not see the bird. | 螳螂没看见身后的黄雀。
      "And the bird doesn't see my catapult." | “而黄雀也没看见我的弹弓。”
      "They all look ahead, but never behind." | “它们都只顾眼前，不顾身后。”
      @ garden chinese-emperor idea chinese-young-man
      The king thought about his own back. | 吴王想到了自己的身后。
      He kept his army at home. | 他决定不出兵了。
  - id: mantis-stops-carriage
    title: The Mantis Stops a Carriage
    translation: 螳臂当车
    level: short
    source: 螳臂当车
    scenes: |
      @ road chinese-emperor chinese-carriage mantis
      A duke was riding out to hunt. | 齐庄公坐车去打猎。
      Something small and green stood in the road. | 路中间站着个绿色的小东西。
      It raised two thin arms at the wheel. | 它朝车轮举起两只细细的胳膊。
      @ road chinese-emperor question chinese-man mantis
      "What is that?" asked the duke. | 庄公问：“那是什么？”
      "A mantis," said his driver. | 车夫说：“是螳螂。”
      "It thinks it can stop our carriage!" | “它以为能挡住我们的车呢！”
      @ road mantis sparkles chinese-carriage chinese-emperor
      "It is not strong," said the duke. | 庄公说：“它力气不大。”
      "But how brave it is!" | “可它多勇敢啊！”
      And the great carriage went around it. | 于是大车从它身边绕了过去。
  - id: old-horse-knows-way
    title: The Old Horse Knows the Way
    translation: 老马识途
    level: short
    source: 老马识途
    scenes: |
      @ mountain chinese-general chinese-official horse
      The army left home in spring. | 军队是春天出发的。
      When it turned back, it was winter. | 回来时已经是冬天了。
      @ snow chinese-general question chinese-soldier tears
      Every hill looked the same. | 每座山看起来都一样。
      "We are lost!" cried the soldiers. | 士兵们喊：“我们迷路了！”
      @ snow chinese-official idea horse
      "Let the old horses go first." | “让老马走在前面。”
      That was Guan Zhong's plan. | 这是管仲的主意。
      The horses sniffed the air and set off. | 老马闻了闻风，迈开了步子。
      Everyone followed, left and right, up and down. | 大家跟着它们左转右拐，上坡下坡。
      @ road horse chinese-official chinese-soldier heart
      And there was the road home! | 回家的路就在眼前！
  - id: fish-in-road
    title: A Fish in the Road
    translation: 涸辙之鲋
    level: short
    source: 涸辙之鲋
    scenes: |
      @ chinese-courtyard chinese-scholar chinese-merchant
      Hungry Zhuangzi asked a rich man for rice. | 庄子饿了，向富人借米。
      "Wait till autumn, and I'll lend you gold!" | “等到秋天，我借给你金子！”
      "Let me tell you a story," said Zhuangzi. | 庄子说：“我给你讲个故事吧。”
      @ road chinese-scholar carp tears
      "A fish lay in a wheel track." | “一条鱼躺在车辙里。”
      "He begged me for a cup of water." | “他求我给他一杯水。”
      "I promised him a whole river, next month." | “我答应下个月给他引来一条大江。”
      @ chinese-courtyard chinese-scholar anger chinese-merchant question
      "And what did the fish say?" | “那鱼怎么说？”
      "Then look for me in the fish shop!" | “那你就到鱼干店里找我吧！”
  - id: wooden-rooster
    title: The Wooden Rooster
    translation: 呆若木鸡
    level: short
    source: 呆若木鸡
    scenes: |
      @ chinese-courtyard chinese-old-man rooster chinese-emperor
      A man was training the king's rooster. | 有个人替大王训练公鸡。
      "Is he ready?" asked the king. | 大王问：“练好了吗？”
      "Not yet. He shows off too much." | “还没有，他太爱逞威风。”
      @ chinese-courtyard chinese-old-man rooster anger chinese-emperor
      Ten days later, the king asked again. | 过了十天，大王又来问。
      "Not yet. He jumps at every shadow." | “还没有，他见到影子就扑。”
      @ chinese-courtyard chinese-old-man rooster
      After forty days, nothing could trouble the bird. | 四十天后，什么也惊动不了这只鸡了。
      He stood as still as wood. | 他一动不动，像木头做的。
      @ chinese-courtyard rooster rooster surprise
      The other roosters took one look and ran. | 别的公鸡只看一眼，就吓跑了。
  - id: great-bird-peng
    title: The Great Bird Peng
    translation: 鹏程万里
    level: short
    source: 鹏程万里
    scenes: |
      @ sea big-fish
      A huge fish lived in the northern sea. | 北海里住着一条大鱼。
      One day it turned into a bird. | 有一天，它变成了一只鸟。
      @ sky eagle cloud
      Its name was Peng. | 它的名字叫鹏。
      Its wings were as wide as clouds. | 它的翅膀像云一样宽。
      It rode the wind towards the southern sea. | 它乘着大风飞向南海。
      @ meadow quail question bush
      "Why go so far?" laughed a little quail. | 小鹌鹑笑道：“飞那么远干什么？”
      "I can hop over this bush. That's flying!" | “我能跳过这丛草，这就叫飞！”
      @ sky eagle sun
      But Peng was too high to hear. | 可是大鹏飞得太高，根本听不见。
  - id: butterfly-dream
    title: The Butterfly Dream
    translation: 庄周梦蝶
    level: short
    source: 庄周梦蝶
    scenes: |
      @ garden chinese-scholar zzz butterfly
      Zhuangzi fell asleep one warm afternoon. | 一个暖和的下午，庄子睡着了。
      He dreamed that he was a butterfly. | 他梦见自己是一只蝴蝶。
      @ meadow butterfly flower flower
      He danced from flower to flower. | 他在花丛中飞来飞去。
      He forgot all about being a man. | 他全忘了自己是个人。
      @ garden chinese-scholar surprise
      Then he woke up. | 后来他醒了。
      He had two legs and no wings. | 他有两条腿，没有翅膀。
      @ garden chinese-scholar question butterfly
      "How strange," he said. | 他说：“真奇怪。”
      "Did I dream I was a butterfly?" | “是我梦见自己变成了蝴蝶？”
      "Or is a butterfly dreaming it is me?" | “还是蝴蝶正梦见自己变成了我？”
  - id: are-fish-happy
    title: Are the Fish Happy?
    translation: 濠梁之辩
    level: short
    source: 濠梁之辩
    scenes: |
      @ river chinese-scholar chinese-official fish
      Two friends stood by the River Hao. | 两个朋友站在濠水边。
      "How happy the fish are!" said Zhuangzi. | 庄子说：“鱼儿多快乐呀！”
      @ river chinese-scholar chinese-official question fish
      "You are not a fish," said Huizi. | 惠子说：“你又不是鱼。”
      "How do you know they are happy?" | “你怎么知道鱼快乐？”
      "You are not me," said Zhuangzi. | 庄子说：“你又不是我。”
      "How do you know I don't know?" | “你怎么知道我不知道？”
      @ river chinese-scholar chinese-official fish heart
      Huizi would not give up. | 惠子不肯认输。
      "I know it from standing here," Zhuangzi smiled. | 庄子笑着说：“我站在这儿就知道啦。”
      Below them, the fish went on playing. | 水里的鱼儿还在自在地玩耍。
  - id: tail-in-mud
    title: A Tail in the Mud
    translation: 曳尾涂中
    level: short
    source: 曳尾涂中
    scenes: |
      @ river chinese-scholar chinese-official turtle
      Zhuangzi was fishing when an official came. | 庄子正在钓鱼，来了一位大官。
      "The king wants you to run the country!" | “大王想请您治理国家！”
      @ river chinese-scholar box chinese-official
      "I hear he keeps an old turtle shell." | “听说大王收藏着一副老龟壳。”
      "Yes, in silk, in a beautiful box." | “是的，用绸子包着，放在漂亮的盒子里。”
      "Would a turtle choose the box or mud?" | “乌龟愿意待在盒子里，还是泥里？”
      "The mud, where it can wag its tail." | “当然是泥里，还能摇摇尾巴。”
      @ river chinese-scholar music turtle
      "Then please go home," said Zhuangzi. | 庄子说：“那就请回吧。”
      "I like the mud, too." | “我也喜欢待在泥里。”
  - id: feast-for-seabird
    title: A Feast for a Seabird
    translation: 鲁侯养鸟
    level: short
    source: 鲁侯养鸟
    scenes: |
      @ chinese-palace chinese-emperor heart heron
      A seabird landed in the state of Lu. | 一只海鸟落在了鲁国。
      The ruler loved it at once. | 鲁侯一见就喜欢。
      @ chinese-palace chinese-emperor drum feast heron
      He gave it his finest room. | 他让鸟住最好的屋子。
      He gave it beef, bells and drums. | 他给鸟吃牛肉，为它敲钟打鼓。
      These were all the things he liked best. | 这些都是他自己最喜欢的。
      @ chinese-palace chinese-emperor question heron tears
      The frightened bird would not eat. | 鸟吓坏了，什么也不肯吃。
      In three days, it was dead. | 三天后，它就死了。
      @ beach heron little-fish
      It had only wanted fish and the sky. | 它想要的，只是小鱼和天空。
  - id: owl-moves-house
    title: The Owl Moves House
    translation: 枭将东徙
    level: short
    source: 枭将东徙
    scenes: |
      @ forest owl sack dove
      A dove met an owl with a bag. | 斑鸠遇见一只带着行李的猫头鹰。
      "Where are you going?" she asked. | 她问：“你要去哪儿？”
      "I am moving to the east." | “我要搬到东边去。”
      @ night-courtyard owl tears dove
      "Why? This is a nice village." | “为什么？这个村子挺好呀。”
      "Everyone here hates my screaming at night." | “这里的人都讨厌我夜里尖叫。”
      "Will you scream in the east, too?" | “到了东边，你还叫吗？”
      "Of course!" | “当然啦！”
      @ forest owl surprise sack dove
      "Then put down your bag," said the dove. | 斑鸠说：“那就把行李放下吧。”
      "People in the east have ears as well." | “东边的人也长着耳朵呢。”
  - id: bird-with-no-nest
    title: The Bird with No Nest
    translation: 寒号鸟
    level: short
    source: 寒号鸟
    scenes: |
      @ forest bird music magpie
      All summer, a bird showed off his feathers. | 整个夏天，寒号鸟都在炫耀羽毛。
      "Build a nest," said the busy magpie. | 忙碌的喜鹊说：“快做个窝吧。”
      But he only sang. | 可他只顾唱歌。
      @ night-forest bird tears wind
      Winter came, and the night wind blew. | 冬天到了，夜里寒风呼呼地吹。
      "So cold! Tomorrow I'll build my nest!" | “好冷啊！明天我就做窝！”
      @ forest bird zzz sun
      But in the morning, the sun was warm. | 可到了早上，太阳暖洋洋的。
      "This will do," he yawned. | 他打着哈欠说：“就这么过吧。”
      @ snow magpie nest
      Then came the great snow. | 后来，大雪来了。
      Only the magpie saw the spring. | 只有喜鹊等到了春天。
  - id: asking-fox-for-his-fur
    title: Asking the Fox for His Fur
    translation: 与狐谋皮
    level: short
    source: 与狐谋皮
    scenes: |
      @ forest chinese-merchant fox
      A man wanted a fine fur coat. | 有个人想要一件上好的皮袍。
      So he went to see a fox. | 于是他去找狐狸。
      "May I have your fur, please?" | “请把你的皮给我，好吗？”
      Every fox on the hill ran away. | 满山的狐狸都跑光了。
      @ meadow chinese-merchant sheep surprise
      Next he wanted a big dinner. | 接着，他想办一桌好菜。
      "May I cook you?" he asked a sheep. | 他问羊：“我可以把你煮了吗？”
      All the sheep hid in the woods. | 羊全都躲进了树林。
      @ meadow chinese-merchant question
      Ten years later, he still had no coat. | 十年过去了，他还是没有皮袍。
      "But I asked so nicely!" he said. | 他说：“可我问得很客气呀！”
  - id: pig-with-white-head
    title: The Pig with a White Head
    translation: 辽东白豕
    level: short
    source: 辽东白豕
    scenes: |
      @ chinese-courtyard chinese-farmer surprise little-pig
      In Liaodong, all the pigs were black. | 辽东的猪都是黑的。
      Then one was born with a white head. | 有一天，生下了一头白脑袋的小猪。
      "A wonder!" cried the farmer. | 农夫叫道：“真是宝贝！”
      "The emperor must see this!" | “一定要献给皇帝看看！”
      @ road chinese-farmer little-pig
      He walked with it for many weeks. | 他带着小猪走了好多个星期。
      At last he stopped at a village. | 后来，他在一个村子歇脚。
      @ rice-field chinese-farmer surprise pig pig
      Every pig there had a white head! | 那里的猪全是白脑袋！
      The farmer's own face turned red. | 农夫自己的脸却红了。
      Very quietly, he took his pig home. | 他悄悄地带着小猪回家了。
  - id: boy-and-seabirds
    title: The Boy and the Seabirds
    translation: 鸥鹭忘机
    level: short
    source: 鸥鹭忘机
    scenes: |
      @ beach chinese-boy heart heron heron
      Every morning, a boy played by the sea. | 每天早上，一个男孩都在海边玩。
      A hundred white birds came down to him. | 上百只白色的海鸟飞到他身边。
      They even ate from his hand. | 它们还在他手上吃东西。
      @ chinese-room chinese-boy chinese-fisherman
      "I hear they like you," said his father. | 爸爸说：“听说鸟儿都喜欢你。”
      "Catch one for me tomorrow." | “明天给我捉一只来。”
      @ beach chinese-boy net
      Next day, the boy smiled and called. | 第二天，男孩笑着呼唤它们。
      But he was thinking about catching them. | 可他心里想的是捉鸟。
      @ beach chinese-boy tears
      The birds circled high above. | 鸟儿在高空盘旋。
      Not one came down. | 一只也不肯下来。
  - id: two-fish-in-dry-pool
    title: Two Fish in a Dry Pool
    translation: 相濡以沫
    level: short
    source: 相濡以沫
    scenes: |
      @ meadow fish carp sun
      The sun dried up a little pool. | 太阳晒干了小水塘。
      Two fish were left in the mud. | 两条鱼被困在泥里。
      @ field fish heart carp
      They blew bubbles to keep each other wet. | 它们吐着泡泡，互相湿润。
      "Hold on, my friend," said one. | 一条说：“朋友，坚持住。”
      "You too," said the other. | 另一条说：“你也是。”
      @ field chinese-scholar fish carp
      Zhuangzi saw them and sighed. | 庄子看见了，叹了口气。
      "How kind they are!" | “它们多么友爱啊！”
      @ river chinese-scholar fish carp
      "Yet I wish them a wide river." | “可我更愿它们有一条大江。”
      "There they could swim free and forget this." | “在那里自由地游，把这些都忘掉。”
  - id: horse-boys-advice
    title: The Horse Boy's Advice
    translation: 害群之马
    level: short
    source: 害群之马
    scenes: |
      @ meadow chinese-emperor chinese-boy horse
      The Yellow Emperor lost his way. | 黄帝迷路了。
      A boy with some horses showed him. | 一个放马的孩子给他指了路。
      "You know a lot," said the emperor. | 黄帝说：“你懂得真多。”
      "How should I look after my country?" | “我该怎样治理天下呢？”
      @ meadow chinese-boy horse anger white-horse
      "I only know horses," said the boy. | 孩子说：“我只懂放马。”
      "Sometimes one hurts all the others." | “有时，一匹马会祸害整个马群。”
      "I take that one away." | “我就把那匹马牵走。”
      @ meadow chinese-emperor idea chinese-boy white-horse
      The emperor bowed low, twice. | 黄帝深深地拜了两拜。
      "Thank you, my teacher," he said. | 他说：“谢谢你，我的老师。”
  - id: horse-and-salt-cart
    title: The Horse and the Salt Cart
    translation: 伯乐相马
    level: short
    source: 伯乐相马
    scenes: |
      @ mountain horse tears cart
      A thin horse pulled salt up a hill. | 一匹瘦马拉着盐车上山。
      His knees shook, and he could not move. | 他膝盖发抖，再也走不动了。
      @ mountain horse cart chinese-old-man surprise
      Bole came by and stopped. | 伯乐路过，停了下来。
      Nobody knew horses better than he did. | 没有人比他更懂马。
      "You were born to run a thousand miles!" | “你本是一匹千里马啊！”
      @ mountain horse robe chinese-old-man tears
      He put his own coat over the horse. | 他脱下衣服，盖在马身上。
      @ mountain horse heart chinese-old-man
      The horse lifted his head and called out. | 马抬起头，放声长鸣。
      At last, someone knew what he was. | 终于有人懂他了。
  - id: finding-horse-by-book
    title: Finding a Horse by the Book
    translation: 按图索骥
    level: short
    source: 按图索骥
    scenes: |
      @ chinese-room chinese-young-man book chinese-old-man
      Bole wrote a book about fine horses. | 伯乐写了一本相马的书。
      His son learned it by heart. | 儿子把它背得滚瓜烂熟。
      "A high forehead, and big, round eyes." | “额头高高，眼睛又大又圆。”
      @ pond chinese-young-man book toad
      Off he went to find one. | 他出门去找好马。
      Soon he saw just such a face. | 不一会儿，他就看见了这样一张脸。
      @ chinese-courtyard chinese-young-man toad chinese-old-man surprise
      "Father, look! Only the feet are wrong." | “爹，您看！只有蹄子不太像。”
      It was a toad. | 那是一只癞蛤蟆。
      Bole had to laugh. | 伯乐忍不住笑了。
      "Your horse hops too much to ride!" | “你这匹马太爱跳，没法骑呀！”
  - id: bird-that-never-sang
    title: The Bird That Never Sang
    translation: 一鸣惊人
    level: short
    source: 一鸣惊人
    scenes: |
      @ chinese-palace chinese-emperor music chinese-official
      For three years, the king only played. | 整整三年，楚王只顾玩乐。
      Nobody dared to tell him off. | 没有人敢劝他。
      @ chinese-palace chinese-emperor golden-bird chinese-official
      "Here is a riddle," said a minister. | 一位大臣说：“我有个谜语。”
      "A great bird sits on a hill." | “山上停着一只大鸟。”
      "It never flies or sings. Why?" | “它不飞也不叫，这是为什么？”
      @ chinese-palace chinese-emperor idea chinese-official
      The king understood. | 楚王听懂了。
      "When it flies, it will touch the sky." | “它一飞，就要冲天。”
      "When it sings, it will amaze everyone." | “它一叫，就要惊人。”
      @ chinese-town chinese-emperor sparkles chinese-soldier
      He set to work, and Chu grew strong. | 他用心治国，楚国强大起来。
  - id: two-kingdoms-on-snail
    title: Two Kingdoms on a Snail
    translation: 蜗角之争
    level: short
    source: 蜗角之争
    scenes: |
      @ chinese-palace chinese-emperor anger chinese-old-man
      An angry king was planning a war. | 一位国君气冲冲地想打仗。
      "Do you know the snail?" asked a visitor. | 一位客人问：“您知道蜗牛吗？”
      @ garden snail flag flag
      "There is a kingdom on its left horn." | “它的左角上有一个国家。”
      "There is another on its right." | “右角上也有一个。”
      "They fight day and night over land." | “它们为了地盘日夜打仗。”
      @ night-sky chinese-emperor chinese-old-man
      "How silly! They are so tiny!" | “真可笑！它们那么小！”
      "Look at the stars. How big are we?" | “看看星空吧，我们又有多大呢？”
      The king looked up for a long time. | 国君抬头看了很久很久。
      His anger was gone. | 他的怒气消了。
  - id: dog-at-shop-door
    title: The Dog at the Shop Door
    translation: 狗猛酒酸
    level: short
    source: 狗猛酒酸
    scenes: |
      @ chinese-town chinese-merchant jar dog
      A man made the best wine in town. | 有个人酿的酒全城最好。
      His price was fair, and he always smiled. | 他价钱公道，总是笑脸迎人。
      Yet nobody came, and the wine went sour. | 可是没人来买，酒都变酸了。
      @ chinese-town chinese-merchant question chinese-old-man
      "What is wrong?" he asked an old neighbour. | 他问一位老邻居：“这是怎么回事？”
      "Is your dog fierce?" | “你的狗凶吗？”
      "Yes, but he doesn't make the wine!" | “凶，可酒又不是他酿的！”
      @ chinese-town dog anger chinese-boy tears
      "People send their children with the money." | “大家都叫孩子拿着钱来买。”
      "And who meets them at your door?" | “在门口迎接他们的是谁呢？”
  - id: goose-feather-from-far-away
    title: A Goose Feather from Far Away
    translation: 千里送鹅毛
    level: short
    source: 千里送鹅毛
    scenes: |
      @ road chinese-man swan
      Mian Bogao took a swan to the emperor. | 缅伯高去给皇帝送一只天鹅。
      The road was long and dusty. | 路又长，灰又多。
      @ pond chinese-man surprise swan
      He let it out for a bath. | 他放天鹅出来洗个澡。
      Whoosh, away it flew! | 呼的一声，它飞走了！
      He caught only one white feather. | 他只抓住一根白羽毛。
      @ chinese-palace chinese-man feather chinese-emperor
      He wrapped it in silk and walked on. | 他用绸子包好羽毛，继续赶路。
      "My gift is light," he told the emperor. | 他对皇帝说：“我的礼物很轻。”
      "But our love has come a thousand miles." | “可我们的情意走了一千里。”
      The emperor took it with a smile. | 皇帝笑着收下了。
