id: chinese-tales-monkey-king
title: The Monkey King
translation: 西游记故事
collection: chinese-tales
cover: {color: yellow, sprites: [monkey-king, pigsy]}
stories:
  - id: stone-monkey
    title: The Stone Monkey
    translation: 石猴出世
    level: medium
    source: 石猴出世; Journey to the West, Chapter 1
    scenes: |
      @ mountain rock sparkles monkey
      On the Mountain of Flowers and Fruit stood a magic rock. | 花果山上有一块仙石。
      One day it split open, and out jumped a stone monkey. | 一天，仙石裂开，蹦出一只石猴。
      He ran off at once to play with the other monkeys. | 他马上跑去和别的猴子一起玩。
      @ river monkey golden-monkey wave
      One hot morning, they followed a stream to a great waterfall. | 一个炎热的早上，他们顺着溪水来到一道大瀑布前。
      "Whoever dares to go through shall be our king!" they said. | 大家说：“谁敢钻进去，我们就拜他为王！”
      "I'll go!" cried the stone monkey. | 石猴喊：“我去！”
      He shut his eyes and jumped. | 他闭上眼睛，纵身一跳。
      @ cave monkey surprise bed bowl
      Behind the water was an iron bridge and a dry cave. | 水帘后面有一座铁板桥，还有一个干爽的山洞。
      There were stone beds, stone chairs and even stone bowls. | 里面有石床、石凳，连碗都是石头的。
      He jumped back out, laughing. | 他笑着跳了出来。
      "Come in! We'll never be wet or cold again!" | “快进来！我们再也不怕风吹雨淋了！”
      @ cave monkey-king peach golden-monkey monkey
      In they all tumbled, and they kept their promise. | 猴子们一拥而入，他们也没有食言。
      From that day, he was the Handsome Monkey King. | 从那天起，他就成了美猴王。
  - id: monkey-finds-teacher
    title: Monkey Finds a Teacher
    translation: 悟空拜师
    level: medium
    source: 悟空拜师; Journey to the West, Chapter 2
    scenes: |
      @ sea monkey-king
      The Monkey King did not want to grow old. | 美猴王不想变老。
      So he sailed across two seas to find a teacher. | 他漂过两重大海，去寻找师父。
      @ mountain monkey-king chinese-immortal temple
      A great master took him in and named him Sun Wukong. | 菩提祖师收下了他，给他取名孙悟空。
      For seven years, he swept floors and carried water. | 他扫地、挑水，过了七年。
      But he said no to every lesson the master offered. | 可是祖师要教的本领，他样样都不肯学。
      "Will it make me live for ever? No? Then no!" | “能长生不老吗？不能？那不学！”
      @ chinese-room monkey-king idea chinese-immortal anger
      The master tapped his head three times and walked out. | 祖师在他头上敲了三下，背着手走了。
      The other pupils were frightened, but Monkey smiled. | 师兄们都吓坏了，悟空却笑了。
      Three taps meant, "Come at the third watch of the night." | 敲三下的意思是：“三更时分来找我。”
      @ night-courtyard monkey-king sparkles chinese-immortal
      At midnight he crept in, and the real lessons began. | 半夜他悄悄进去，这才学起了真本领。
      He learned to change into seventy-two different things. | 他学会了七十二变。
      He learned to cross the sky in one somersault. | 还学会了一个筋斗翻过十万八千里。
      @ sky monkey-king cloud
      Then he showed off by becoming a tree, and was sent home! | 后来他变成松树卖弄本领，就被师父赶回家啦！
  - id: golden-staff
    title: The Golden Staff
    translation: 龙宫借宝
    level: long
    source: 龙宫借宝; Journey to the West, Chapter 3
    scenes: |
      @ cave monkey-king question sword monkey
      The Monkey King had learned great magic, but he had no weapon to match. | 美猴王学了一身本领，却没有一件称手的兵器。
      "The Dragon King of the East Sea has plenty," said an old monkey. | 一只老猴说：“东海龙王那里多的是。”
      So Monkey dived under the bridge and walked into the crystal palace. | 悟空就从桥下钻进水里，走进了水晶宫。
      @ underwater monkey-king dragon-king shrimp
      "Good morning, neighbour! Have you anything to spare?" | “老邻居，你好！有多余的兵器吗？”
      The Dragon King did not dare to refuse, so he sent for a sword. | 龙王不敢推辞，叫人取来一把大刀。
      "I don't care for swords," said Monkey. | 悟空说：“我使不惯刀。”
      @ underwater monkey-king spear crab surprise
      A team of crabs dragged in a great fork. | 一队蟹将拖来一把九股叉。
      Monkey spun it on one finger and said, "Too light." | 悟空用一根手指转了转，说：“太轻。”
      They brought a spear that was twice as heavy. | 他们又抬来一杆重一倍的方天戟。
      "Still too light! This is like a chopstick." | “还是太轻！跟筷子似的。”
      @ underwater dragon-king chinese-princess idea
      "Show him the old iron pillar," whispered the Dragon Queen. | 龙婆悄悄说：“带他去看那根定海神针吧。”
      "It has been glowing for days, as if it were waiting for someone." | “它这几天一直放光，好像在等什么人。”
      "But nobody can move that!" said the king. | 龙王说：“可那东西谁也搬不动呀！”
      @ underwater monkey-king heart golden-staff
      The pillar was as thick as a tree and had a gold band at each end. | 那根铁柱像大树一样粗，两头各有一个金箍。
      "I wish it were a bit smaller," said Monkey, and it shrank! | 悟空说：“再小些就好了。”它真的变小了！
      "Smaller! Smaller!" he cried, until it just fitted his hand. | 他连声喊：“再小！再小！”直到正好握在手里。
      He swung it once, and the whole sea rocked. | 他舞了一下，整个大海都摇晃起来。
      @ underwater monkey-king sparkles dragon-king anger
      He would not leave until he had golden armour, a cap and boots as well. | 他又讨了金甲、金冠和云鞋，这才肯走。
      Then he made the staff as small as a needle and tucked it in his ear. | 然后他把金箍棒变得像绣花针一样小，塞进耳朵里。
      "Sorry to trouble you!" he called, and the Dragon King sat down to write a complaint. | 他喊了声“打扰了”，龙王却坐下来写状子告他。
  - id: keeper-of-heavens-horses
    title: Keeper of Heaven's Horses
    translation: 官封弼马温
    level: medium
    source: 官封弼马温; Journey to the West, Chapter 4
    scenes: |
      @ sky chinese-emperor chinese-immortal idea
      The Jade Emperor had heard many complaints about Monkey. | 玉皇大帝听到许多告孙悟空的状。
      "Give him a job where we can watch him," said a god. | 太白金星说：“给他个差事，留在天上好看着他。”
      So Monkey was made Keeper of the Horses. | 于是悟空当上了弼马温。
      @ sky monkey-king heart white-horse horse
      He was very proud, and he worked day and night. | 他很得意，日夜忙个不停。
      In two weeks, a thousand horses were fat and shining. | 才半个月，一千匹天马就养得膘肥体壮。
      @ chinese-palace monkey-king question feast chinese-official
      "How high is my rank?" he asked at dinner. | 吃饭时他问：“我这官有多大？”
      "It doesn't have a rank." | “没有品级。”
      "You mean it's too high to count?" | “是大得没法算了吧？”
      "No, too low. You are just the stable boy." | “不，是小得没法算。你只是个养马的。”
      @ sky monkey-king anger table
      Monkey kicked over the table. | 悟空一脚踢翻了桌子。
      "At home I am a king!" he shouted. | 他大叫：“我在家可是大王！”
      @ mountain monkey-king flag monkey golden-monkey
      He flew back to his mountain and put up a huge flag. | 他飞回花果山，竖起一面大旗。
      It said, "The Great Sage, Equal to Heaven." | 上面写着：“齐天大圣”。
  - id: monkey-and-peach-party
    title: Monkey and the Peach Party
    translation: 大闹蟠桃会
    level: long
    source: 大闹蟠桃会; Journey to the West, Chapter 5
    scenes: |
      @ garden monkey-king peach-tree chinese-old-man
      To keep Monkey out of trouble, the Jade Emperor let him guard the Peach Garden. | 为了不让孙悟空惹事，玉帝派他看管蟠桃园。
      This was not a good idea. | 这可不是个好主意。
      "The best ones ripen once in nine thousand years," said the gardener. | 土地公说：“最好的桃子九千年才熟一次。”
      @ garden monkey-king heart peach peach
      Monkey sent everyone outside and climbed the nearest tree. | 悟空把众人支开，爬上了最近的一棵树。
      He tried one, just to be sure that it was ripe. | 他尝了一个，只是想看看熟了没有。
      After a few days, there was hardly a big peach left. | 没过几天，大桃子就差不多被他吃光了。
      @ garden monkey-king question chinese-fairy basket
      Then seven fairies came with baskets to pick fruit for the Queen Mother's party. | 这天，七位仙女提着篮子来为王母娘娘的蟠桃会摘桃。
      "A party! Who is invited?" asked Monkey. | 悟空问：“蟠桃会？都请了谁？”
      They named the gods of the north, south, east and west. | 仙女们把东南西北的神仙都数了一遍。
      "And me?" | “有我吗？”
      "We didn't hear your name." | “没听说有您。”
      @ chinese-palace monkey-king feast chinese-man zzz
      "Freeze!" said Monkey, and the fairies stood as still as trees. | 悟空说了声“定”，仙女们就像树一样不动了。
      He flew to the hall, where the tables were laid but no guests had come. | 他飞到瑶池，酒席已经摆好，客人还没到。
      He blew some hairs into sleepy bugs, and all the servants began to snore. | 他把几根毫毛变成瞌睡虫，仆人们都打起了呼噜。
      Then he had the whole party by himself. | 他一个人把整桌宴席享用了。
      @ chinese-room monkey-king dizzy gourd gourd
      On the way home he got lost and wandered into Laozi's workshop. | 回去时他迷了路，闯进了太上老君的丹房。
      There he ate five gourds of magic pills as if they were fried beans. | 他把五葫芦仙丹像吃炒豆一样全吃了。
      Suddenly his head cleared, and he thought, "Oh dear. Now I have done it." | 他忽然清醒过来，心想：“不好，这下闯大祸了。”
      @ mountain monkey-king peach monkey golden-monkey
      He slipped home to his mountain and shared the party treats with his monkeys. | 他溜回花果山，把宴会上的美味分给小猴们。
      Up in heaven, a hundred thousand soldiers were putting on their armour. | 而天上，十万天兵正在披挂铠甲。
  - id: buddhas-hand
    title: The Buddha's Hand
    translation: 被压五行山
    level: long
    source: 被压五行山; Journey to the West, Chapter 7
    scenes: |
      @ sky monkey-king anger chinese-general
      Nobody in heaven could beat the Monkey King. | 天上没有谁打得过美猴王。
      They even shut him in a magic stove, but he jumped out with fiery golden eyes. | 他们把他关进八卦炉，他却炼出一双火眼金睛跳了出来。
      At last the Jade Emperor sent for the Buddha. | 最后，玉帝请来了如来佛祖。
      @ sky monkey-king buddha
      "What is it that you want, little monkey?" asked the Buddha. | 佛祖问：“小猴子，你想要什么？”
      "The emperor's throne! He has had it long enough." | “玉帝的宝座！他坐得够久了。”
      "And what can you do?" | “你有什么本事？”
      "I can cross the whole sky in one somersault!" | “我一个筋斗就是十万八千里！”
      @ sky monkey-king sparkles buddha
      "Then jump out of my hand, and the throne is yours." | “那你跳出我的手掌，宝座就归你。”
      The hand was no bigger than a lotus leaf, and Monkey tried not to laugh. | 那手掌不过荷叶大小，悟空差点儿笑出声来。
      He hopped on, shouted "Goodbye!" and was gone like lightning. | 他跳上去，喊了声“我去也”，就像闪电一样不见了。
      @ sky monkey-king brush cloud
      He flew until he saw five pink pillars standing in the mist. | 他一直飞，直到看见雾中立着五根肉红色的柱子。
      "This must be the end of the world," he said. | 他说：“这一定是天的尽头了。”
      On the middle one he wrote, "The Great Sage was here." | 他在中间那根上写道：“齐天大圣到此一游。”
      @ sky monkey-king surprise buddha
      Then he flew back and said, "I'll have that throne now, please." | 然后他飞回来说：“现在把宝座给我吧。”
      "You never left my hand," said the Buddha. "Look down." | 佛祖说：“你从没离开过我的手掌，低头看看。”
      There on the middle finger were his own words, and the ink was still wet. | 中指上正是他写的那行字，墨迹还没干呢。
      @ mountain monkey-king tears mountain
      Before he could jump again, the hand turned over and became a mountain. | 他还想再跳，那只手一翻，化成了一座大山。
      Only his head and arms stuck out. | 他只有头和胳膊露在外面。
      "Stay here and think," said the Buddha. "One day, someone will come for you." | 佛祖说：“在这里好好想想吧，总有一天会有人来救你。”
      It was five hundred years before a monk came riding by. | 五百年后，才有一位僧人骑马经过这里。
  - id: white-dragon-horse
    title: The White Dragon Horse
    translation: 收服白龙马
    level: medium
    source: 收服白龙马; Journey to the West, Chapter 15
    scenes: |
      @ river chinese-monk white-horse monkey-king
      Monk Tang was travelling west to fetch the holy books. | 唐僧要去西天取经。
      He had freed Monkey, who was now his helper. | 他救出了孙悟空，收他做了徒弟。
      One winter day, they stopped beside a deep mountain stream. | 一个冬日，他们来到一条深涧旁。
      @ river chinese-monk surprise dragon monkey-king
      A dragon burst out and swallowed their horse in one gulp! | 一条龙蹿出来，一口吞掉了他们的马！
      "How can I walk so far?" wept the monk. | 唐僧哭道：“那么远的路，我怎么走啊？”
      @ river monkey-king anger dragon
      Monkey stirred the stream with his staff until it was mud. | 悟空用金箍棒把涧水搅成了泥汤。
      "Give back our horse, you eel!" | “你这条泥鳅，还我马来！”
      "I can't. I was hungry," said the dragon, and hid. | 龙说：“还不了，我饿了。”说完就躲了起来。
      @ river chinese-fairy dragon surprise monkey-king
      So Monkey sent for the goddess Guanyin. | 悟空只好请来观音菩萨。
      "Prince, I told you to wait for a monk," she said. | 菩萨说：“三太子，我叫你在这里等取经人。”
      "That was his horse." | “你吃的正是他的马。”
      "Oh no! Nobody told me!" | “哎呀！他们也没说呀！”
      @ road chinese-monk white-horse sparkles monkey-king
      She touched him with her willow branch, and he became a horse. | 菩萨用杨柳枝一点，他就变成了一匹白马。
      He carried the monk every step of the way. | 从此，他驮着唐僧走完了全程。
  - id: pigsy-joins-journey
    title: Pigsy Joins the Journey
    translation: 高老庄收八戒
    level: long
    source: 高老庄收八戒; Journey to the West, Chapter 18
    scenes: |
      @ rice-field chinese-monk monkey-king chinese-old-man tears
      One evening, Monk Tang and Monkey asked for a bed at Gao Village. | 一天傍晚，唐僧和悟空到高老庄借宿。
      Old Mr Gao looked very unhappy. | 高太公一脸愁容。
      "Three years ago, a strong young man came to marry my daughter," he said. | 他说：“三年前，有个壮小伙来做了我的女婿。”
      @ field pigsy rice rice
      "He ploughed without an ox and did the work of ten." | “他耕地不用牛，一个人顶十个。”
      "But then his nose grew long and his ears grew big." | “可后来他的嘴越来越长，耳朵越来越大。”
      "He eats a hundred cakes for breakfast, and he has locked my daughter in!" | “他一顿早饭要吃一百个烧饼，还把我女儿锁了起来！”
      @ chinese-courtyard monkey-king idea chinese-woman chinese-old-man
      "Leave him to me," said Monkey. | 悟空说：“交给我吧。”
      He broke the lock and sent the girl to her father. | 他砸开锁，让姑娘回到父亲身边。
      Then he shook himself, turned into her twin, and sat down to wait. | 然后他摇身一变，变成她的模样，坐下来等着。
      @ night-chinese-room chinese-woman pigsy
      A wild wind blew, and in came a fat fellow with a pig's face. | 一阵狂风过后，进来一个猪脸的胖子。
      "Father has sent for someone to catch you," sighed the girl. | 姑娘叹气说：“我爹请了人来捉你。”
      "Ha! I'm not afraid of anyone." | “哈！我谁也不怕。”
      "He is called Sun Wukong." | “那人叫孙悟空。”
      "Goodbye," said the pig, reaching for his coat. | 猪妖抓起衣服说：“我走了。”
      @ night-forest monkey-king pigsy surprise
      "Look who I am!" laughed Monkey, and wiped off the girl's face. | 悟空把脸一抹，笑道：“你看看我是谁！”
      They fought until morning, staff against rake. | 一个使棒，一个使耙，一直打到天亮。
      "Why are you here, anyway?" puffed the pig. | 猪妖喘着气问：“你到底来这儿干什么？”
      "I am taking Monk Tang to the West." | “我保唐僧去西天取经。”
      @ road chinese-monk white-horse monkey-king pigsy
      The pig dropped his rake. "But Guanyin told me to wait for him!" | 猪妖扔下钉耙：“观音菩萨叫我等的就是他呀！”
      So he knelt before the monk, who named him Pigsy and gave him the luggage. | 他拜了唐僧为师，得名八戒，从此挑起了行李。
      "Keep my room for me," he called to Mr Gao, "just in case!" | 他还冲高太公喊：“给我留着屋子，说不定我还回来！”
  - id: river-of-flowing-sand
    title: The River of Flowing Sand
    translation: 流沙河收沙僧
    level: medium
    source: 流沙河收沙僧; Journey to the West, Chapter 22
    scenes: |
      @ river chinese-monk monkey-king pigsy
      The travellers came to the wide River of Flowing Sand. | 师徒三人来到宽阔的流沙河边。
      Even a goose feather would sink in that water. | 这条河连鹅毛都浮不起来。
      @ river pigsy surprise sandy anger
      Suddenly a red-bearded monster leapt out of the waves. | 忽然，一个红胡子的妖怪从浪里跳出来。
      Pigsy fought him, but when Monkey joined in, he dived. | 八戒和他打起来，悟空一插手，他就钻进水里。
      "You swim better. Go and bring him up," said Monkey. | 悟空说：“你水性好，去把他引上来。”
      @ underwater pigsy sandy
      Pigsy led him almost to the bank. | 八戒把他引到了岸边。
      But Monkey could not wait, and jumped out too soon. | 可悟空等不及，跳出来得太早了。
      Splash, the monster was gone again! | 扑通，妖怪又不见了！
      @ river chinese-young-man gourd sandy surprise
      At last Guanyin sent her helper with a red gourd. | 最后，观音派弟子带着一个红葫芦来了。
      "Sandy!" he called. "This is the monk you are waiting for!" | 他喊道：“悟净！这就是你要等的取经人！”
      The monster came out and bowed, very much ashamed. | 妖怪走出来，满面羞愧地拜了师父。
      @ river chinese-monk monkey-king pigsy sandy
      His necklace and the gourd made a boat that would not sink. | 他的项链和葫芦变成了一条不会沉的船。
      They crossed safely, and now there were four. | 大家平安过了河，从此成了师徒四人。
  - id: ginseng-fruit
    title: The Ginseng Fruit
    translation: 偷吃人参果
    level: long
    source: 偷吃人参果; Journey to the West, Chapter 24
    scenes: |
      @ chinese-courtyard chinese-monk surprise peach chinese-boy
      The travellers stopped at a temple where a wonderful tree grew. | 师徒四人来到五庄观，观里有一棵宝树。
      It gave only thirty ginseng fruits in ten thousand years. | 它一万年才结三十个人参果。
      The master was away, but two boys brought some for Monk Tang. | 观主不在家，两个童子端来果子给唐僧吃。
      "They look like babies! Take them away!" he cried. | 唐僧叫道：“这分明像小娃娃！快拿走！”
      @ chinese-room pigsy heart monkey-king
      So the boys ate them, and Pigsy heard every bite through the wall. | 两个童子就自己吃了，八戒隔着墙听得一清二楚。
      "Brother Monkey," he said, "couldn't we try just one?" | 他说：“猴哥，咱们也弄一个尝尝吧？”
      @ garden monkey-king pigsy sandy tree
      Monkey crept into the garden and knocked down one for each of them. | 悟空溜进园子，给每人打下一个。
      Pigsy swallowed his whole, and then asked the others what it tasted like. | 八戒一口吞了下去，回头却问别人是什么味道。
      @ garden monkey-king anger log chinese-boy
      When the boys counted the fruit, they called the travellers all kinds of names. | 童子一数果子，就把师徒们骂个不停。
      Monkey lost his temper and pushed the whole tree over. | 悟空发了火，把整棵树推倒了。
      That night, the four of them ran away. | 当天夜里，四个人就逃走了。
      @ road chinese-immortal anger monkey-king surprise
      But the master of the temple flew after them and opened his wide sleeve. | 可是观主镇元大仙追了上来，张开宽大的袖子。
      Whoosh, in they all went, horse and all! | 呼的一下，连人带马全被装了进去！
      "Nobody goes west until my tree is alive again," he said. | 他说：“不救活我的树，谁也别想去西天。”
      @ sky monkey-king chinese-fairy vase
      Monkey flew to island after island, but no immortal could help. | 悟空飞遍了仙岛，没有一位神仙有办法。
      At last he went to Guanyin and told her the truth. | 最后，他去找观音菩萨，老老实实说了经过。
      @ garden chinese-fairy tree monkey-king chinese-immortal
      She sprinkled the roots with sweet dew from her vase. | 菩萨把净瓶里的甘露洒在树根上。
      The tree stood up, the leaves turned green, and the fruit hung there again. | 大树立了起来，叶子绿了，果子又挂满枝头。
      The master was so pleased that he made Monkey his brother. | 大仙高兴极了，和悟空结成了兄弟。
  - id: white-bone-spirit
    title: The White Bone Spirit
    translation: 三打白骨精
    level: long
    source: 三打白骨精; Journey to the West, Chapter 27
    scenes: |
      @ mountain chinese-monk pigsy monkey-king
      High in the wild mountains, Monk Tang was hungry, so Monkey went for peaches. | 走到荒山里，唐僧饿了，悟空就去摘桃子。
      The White Bone Spirit was watching from behind a cloud. | 白骨精正躲在云后面偷看。
      She had waited a long time to catch this monk. | 她早就想捉唐僧了。
      @ mountain chinese-monk pigsy heart chinese-woman
      She turned into a village girl with a basket of rice. | 她变成一个提着饭篮的村姑。
      Pigsy was just about to eat when Monkey came back. | 八戒正要吃，悟空回来了。
      His fiery eyes saw at once what she was, and he swung his staff. | 他的火眼金睛一眼认出了妖精，举棒就打。
      The spirit slipped away in smoke and left a false body behind. | 妖精化作青烟逃走，留下一个假身子。
      @ mountain chinese-monk anger monkey-king chinese-old-woman
      "You have hurt a harmless girl!" cried the monk. | 唐僧喊道：“你打伤了好人！”
      Soon an old woman came along, calling for her daughter. | 不一会儿，来了一个老婆婆，喊着找女儿。
      Monkey knew her too, and struck again, and again she escaped. | 悟空又认了出来，又是一棒，妖精又逃了。
      @ mountain monkey-king chinese-old-man
      The third time, she came as an old man saying his prayers. | 第三次，她变成一个念着经的老公公。
      "If I strike, Master will never forgive me," thought Monkey. | 悟空想：“我要是打了，师父决不会原谅我。”
      "But if I don't, she will take him." | “可要是不打，她就会把师父抓走。”
      This time he did not miss, and only white bones were left. | 这一次他没有失手，地上只剩下一堆白骨。
      @ mountain chinese-monk anger monkey-king tears
      "That's just one of his tricks," said Pigsy, and the monk believed it. | 八戒说：“这是他变的戏法。”唐僧信了。
      "Go home. You are not my pupil any more." | “你走吧，你不再是我的徒弟了。”
      Monkey bowed, asked Sandy to take care, and flew away in tears. | 悟空拜别师父，嘱咐沙僧小心，含着泪飞走了。
      @ cave pigsy tears monkey-king
      Before long, another monster caught the monk, and Pigsy came begging for help. | 不久，唐僧又被别的妖怪捉住，八戒只好来求救。
      "He sent me away," said Monkey, but he was already reaching for his staff. | 悟空说：“是他赶我走的。”可他的手已经伸向了金箍棒。
  - id: monkey-and-magic-gourd
    title: Monkey and the Magic Gourd
    translation: 智取紫金葫芦
    level: long
    source: 智取紫金葫芦; Journey to the West, Chapter 34
    scenes: |
      @ cave oni gourd oni
      Two monsters, Gold Horn and Silver Horn, had caught Monk Tang. | 金角和银角两个妖怪捉住了唐僧。
      They owned a magic gourd. | 他们有一个宝葫芦。
      If they called your name and you answered, it sucked you inside. | 他们叫你的名字，你一答应，就会被吸进去。
      @ mountain monkey-king gourd oni
      Monkey came to the cave and gave a false name. | 悟空来到洞前，报了一个假名字。
      "I am not Sun Wukong. I'm his brother, Kong Wusun!" | “我不是孙悟空，我是他弟弟空悟孙！”
      "Kong Wusun!" called Silver Horn. | 银角大叫：“空悟孙！”
      "It isn't my real name, so it can't hurt," thought Monkey, and he answered. | 悟空心想：“反正是假名字，不要紧。”就答应了。
      Whoosh, in he went, for the gourd did not care about names! | 嗖，他被吸了进去，原来葫芦不管名字真假！
      @ cave oni question gourd fly
      It was very dark inside. | 葫芦里黑极了。
      "Oh, my legs have melted!" he wailed. "Oh, there goes my middle!" | 他哀叫道：“哎呀，我的腿化了！哎呀，腰也化了！”
      The monsters lifted the lid to look, and a tiny fly flew out. | 妖怪揭开盖子一看，一只小飞虫飞了出来。
      @ cave monkey-king idea gourd gourd
      While they were celebrating, Monkey made a false gourd from one of his hairs. | 趁他们喝酒庆祝，悟空用毫毛变了个假葫芦。
      He swapped it for the real one and slipped outside. | 他换走真葫芦，溜出了山洞。
      @ mountain monkey-king gourd oni surprise
      "Come out! I have a gourd, too!" he shouted. | 他大喊：“出来！我也有个葫芦！”
      Silver Horn called him eight times, and Monkey answered eight times, but nothing happened. | 银角叫了八声，悟空应了八声，却一点儿动静也没有。
      "My turn," said Monkey. "Silver Horn!" | 悟空说：“该我了。银角大王！”
      "What?" said Silver Horn, and in he went. | 银角说：“干什么？”一下就被吸了进去。
      Before long, Gold Horn had joined him. | 没过多久，金角也进去了。
      @ mountain chinese-immortal gourd monkey-king chinese-monk
      Just then old Laozi came down from heaven, looking for his things. | 这时，太上老君下凡来找他的宝贝。
      "That is my medicine gourd, and those are my two naughty kitchen boys!" | “那是我装仙丹的葫芦，他们是给我看炉子的两个顽童！”
      He tipped them out and took them home, and the travellers went on their way. | 他把两人倒出来带回了天上，师徒四人又上路了。
  - id: fan-and-flaming-mountain
    title: The Fan and the Flaming Mountain
    translation: 三借芭蕉扇
    level: long
    source: 三借芭蕉扇; Journey to the West, Chapter 59
    scenes: |
      @ desert monkey-king pigsy volcano chinese-monk
      It was autumn, but the road grew hotter at every step. | 已经是秋天了，路上却越走越热。
      Ahead lay the Flaming Mountain, and only Princess Iron Fan could put it out. | 前面是火焰山，只有铁扇公主能把火扇灭。
      @ mountain monkey-king fan chinese-princess anger
      Monkey asked politely to borrow her palm-leaf fan. | 悟空客客气气地去借芭蕉扇。
      "Never! You had my son taken away!" she cried. | 公主喊道：“休想！是你害得我儿子被带走了！”
      She waved the fan once, and he blew about like a leaf all night. | 她扇了一下，悟空就像落叶一样飘了一整夜。
      @ cave chinese-princess tea fly
      He came back with a magic pill that no wind could move. | 他得了一粒定风丹，又回来了。
      She locked her door, so he became a tiny bug and hid in her tea. | 公主关上洞门，他就变成小虫，藏进她的茶里。
      Soon a voice in her stomach said, "Shall I jump up and down?" | 不一会儿，她肚子里有个声音说：“要我蹦一蹦吗？”
      "Ow! Stop! Take the fan!" | “哎哟！别蹦了！扇子给你！”
      @ desert monkey-king surprise fan fire
      But it was a false one, and the flames leapt higher and burned his fur. | 可那是把假扇子，火越扇越大，把他的毛都烧焦了。
      @ cave ox fan chinese-princess
      Next, Monkey turned himself into her husband, the Bull King. | 第二次，悟空变成了她的丈夫牛魔王。
      "Is our fan safe, my dear?" he asked, and she handed it over. | 他问：“夫人，扇子收好了吗？”公主就把扇子递给了他。
      @ road monkey-king fan pigsy
      On the way back he met Pigsy, who offered to carry it. | 回去的路上，他遇见八戒，八戒说要替他扛。
      But this Pigsy was the real Bull King, and he could play tricks too! | 谁知这个八戒是真牛魔王变的，他也会骗人！
      @ mountain monkey-king ox anger
      They fought as birds, as tigers and as giants, until heaven's soldiers came to help. | 他们变飞鸟、变猛虎、变巨人地斗，直到天兵赶来相助。
      At last the princess brought out the true fan. | 最后，公主终于捧出了真扇子。
      @ mountain monkey-king fan chinese-monk rain
      One wave put out the fire, two brought a breeze, and three brought rain. | 一扇火灭，二扇风起，三扇雨落。
      Monkey waved it forty-nine times to be sure, and then he gave it back. | 悟空连扇了四十九下，断了火根，然后把扇子还给了她。
  - id: two-monkey-kings
    title: Two Monkey Kings
    translation: 真假美猴王
    level: long
    source: 真假美猴王; Journey to the West, Chapter 58
    scenes: |
      @ road chinese-monk dizzy monkey-king sack
      Monk Tang had quarrelled with Monkey and sent him away again. | 唐僧又和悟空闹翻了，把他赶走了。
      Soon afterwards, Monkey came back, knocked him down and stole the luggage. | 不久，悟空回来打倒了他，还抢走了行李。
      @ beach sandy anger chinese-fairy monkey-king
      Sandy hurried to tell Guanyin, and found Monkey standing beside her. | 沙僧赶去告诉观音，却看见悟空就站在她身旁。
      "He has been here for four days," said the goddess. | 菩萨说：“他这四天一直在我这里。”
      "Then who has our luggage?" | “那抢行李的是谁？”
      @ cave monkey-king anger monkey-king anger
      They flew to Monkey's mountain, and there on his seat was another Monkey. | 他们飞到花果山，只见宝座上坐着另一个悟空。
      He had the same face, the same voice and the same golden staff. | 一样的脸，一样的声音，一样的金箍棒。
      "You fake!" shouted one. | 一个喊：“你是假的！”
      "You fake!" shouted the other. | 另一个也喊：“你才是假的！”
      @ sky monkey-king monkey-king chinese-fairy question
      Guanyin whispered the spell that made Monkey's headband tight. | 观音悄悄念起紧箍咒。
      Both of them rolled about, crying, "Stop, stop!" | 两个都满地打滚，喊着：“别念了，别念了！”
      @ sky monkey-king mirror monkey-king chinese-emperor
      The Jade Emperor sent for his magic mirror, but it showed two true monkeys. | 玉帝叫人取来照妖镜，镜子里却是两个真悟空。
      Under the earth lived a beast who could hear everything. | 地府里有一只什么都听得出的神兽。
      "I know which is which," it said, "but I dare not tell." | 它说：“我知道谁真谁假，可是不敢说。”
      @ sky monkey-king monkey-king surprise buddha
      Still fighting, the two came before the Buddha. | 两个悟空一路打到了如来佛祖面前。
      "There is a monkey with six ears, who listens to others and copies them," he said. | 佛祖说：“有一种六耳猕猴，善于偷听，专会模仿别人。”
      At these words, one of the two began to tremble. | 听到这话，其中一个发起抖来。
      He turned into a bee, but a golden bowl dropped over him. | 他变成蜜蜂想逃，却被一只金钵盂扣住了。
      @ road chinese-monk heart monkey-king pigsy
      Guanyin took the real Monkey back to his master. | 观音把真悟空送回师父身边。
      "You need each other," she said, and this time they both knew it. | 她说：“你们谁也离不开谁。”这一回，两人都明白了。
  - id: old-turtles-question
    title: The Old Turtle's Question
    translation: 通天河老鼋
    level: long
    source: 通天河老鼋; Journey to the West, Chapter 99
    scenes: |
      @ river chinese-monk monkey-king turtle
      On their way west, the travellers came to a river too wide to see across. | 西行路上，师徒四人遇到一条望不到对岸的大河。
      They drove a monster out of it, and a huge old turtle came up. | 他们赶走了河里的妖怪，一只巨大的老鼋浮了上来。
      "You have given me back my home," he said. "Climb on, and I will carry you." | 他说：“你们帮我夺回了家，上来吧，我驮你们过河。”
      @ river chinese-monk turtle heart
      "How can I thank you?" asked Monk Tang on the other side. | 到了对岸，唐僧问：“我该怎么谢你呢？”
      "I have tried to be good for thirteen hundred years." | “我已经修行了一千三百年。”
      "Please ask the Buddha when I may lose this shell and become a man." | “请替我问问佛祖，我什么时候才能脱壳成人。”
      "I will ask," promised the monk. | 唐僧答应道：“我一定问。”
      @ sky chinese-monk books buddha
      Years passed, and at last they reached the Buddha's mountain. | 许多年过去，他们终于到了灵山。
      They were given more than five thousand holy books. | 他们取到了五千多卷真经。
      The monk was so happy that he thought of nothing else. | 唐僧太高兴了，别的什么都忘了。
      @ river chinese-monk books pigsy turtle
      On the way home they came to the same river, and the turtle was waiting. | 回来时，他们又到了那条河边，老鼋正等着呢。
      He swam with them until they were nearly across. | 他驮着他们，眼看就要到岸了。
      "Well?" he asked eagerly. "What did the Buddha say?" | 他急切地问：“怎么样？佛祖怎么说？”
      @ river chinese-monk tears turtle anger
      The monk went red, for he had forgotten, and he would not tell a lie. | 唐僧脸红了，他忘了问，又不肯说谎。
      The turtle understood, and without a word he sank. | 老鼋明白了，一声不响地沉了下去。
      Splash went the monk, the horse and all the books! | 扑通，唐僧、白马和经书全掉进了水里！
      @ beach chinese-monk books rock monkey-king
      They spread the wet pages on a rock to dry. | 他们把湿透的经书摊在石头上晒。
      One page stuck and tore, and the monk was close to tears{t ih1 r z}. | 有一页粘在石头上撕破了，唐僧难过得快哭了。
      "Even heaven and earth are not perfect," said Monkey. "Come, Master, let's go home." | 悟空说：“天地本来就不完全。师父，咱们回家吧。”
